export * from './stations.ts';
export * from './weather.ts';
