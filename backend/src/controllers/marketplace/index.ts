export * from './bookings'
export * from './changes'
export * from './requests'
