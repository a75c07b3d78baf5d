# The full image has the compiler that SQLite needs where no ready-made binary fits.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package
WORKDIR /installed
RUN npm install --no-audit --no-fund --prefix . /package/*.tgz

FROM node:20-bookworm-slim
COPY --from=build /installed /opt/medication-question
ENV PATH=/opt/medication-question/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
# A first label import happens before the port opens, and can be long.
HEALTHCHECK --start-period=30m CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["medication-question"]
CMD ["serve"]
