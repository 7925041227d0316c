export * from './answers'
export * from './reads'
export * from './renters'
