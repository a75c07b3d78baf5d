import uuid from 'react-native-uuid';

// ical-generator calls this for every event. Hermes has no `crypto`, and a browser offers it only on HTTPS.
globalThis.crypto ??= {} as Crypto;
crypto.randomUUID ??= () => uuid.v4() as ReturnType<Crypto['randomUUID']>;
