export * from '../models/accounts/rateLimits'
