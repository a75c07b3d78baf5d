services:
  server:
    build: .
    restart: unless-stopped
    ports:
      # This computer only. To serve others, put a proxy with TLS in front and set TRUST_PROXY.
      - '127.0.0.1:4000:4000'
    environment:
      DATABASE_URL: postgres://medication_question@database/medication_question
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      ADMIN_EMAIL: ${ADMIN_EMAIL:-}
      ADMIN_PASSWORD: ${ADMIN_PASSWORD:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      LABELS_DIR: /labels
    volumes:
      - ${LABELS_DIR:-./labels}:/labels:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: medication_question
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the server that first sets the database up listens on its socket alone.
      test: pg_isready --host 127.0.0.1 --username medication_question
      interval: 2s
      retries: 30

volumes:
  database:
