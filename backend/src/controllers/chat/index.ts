export * from './conversations'
