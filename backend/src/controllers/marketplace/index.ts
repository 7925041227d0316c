export * from './requests'
