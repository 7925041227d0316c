export * from './bookings'
export * from './cars'
export * from './changes'
export * from './requests'
