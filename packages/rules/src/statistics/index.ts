export * from './periods'
export * from './requests'
export * from './usage'
