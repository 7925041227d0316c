export { type Changeover, type Obstacles, obstaclesTo } from './obstacles'
export type { Caution } from './options'
export { fits, type Move, type Plan, planFor, type UnitOption, unitOptions } from './plans'
export type { Want } from './want'
