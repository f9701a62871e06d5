export * from './fixture';
export * from './sampleBackend';
export * from './samples';
export * from './sendRequest';
export * from './sendSamples';
