export * from './holds'
export * from './planner'
export * from './risk'
