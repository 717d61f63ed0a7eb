/** The `demo-` prefix tells the Firebase CLI and SDKs that no real project exists. */
export const EMULATOR_PROJECT_ID = 'demo-shopstroll';

export type EmulatorPorts = { auth: number; firestore: number; functions: number };

/** The ports of `npm run dev`. Tests and screenshots pick free ports instead. */
export const DEV_EMULATOR_PORTS: EmulatorPorts = { auth: 9099, firestore: 8080, functions: 5001 };

export const EMULATOR_FIREBASE_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };
