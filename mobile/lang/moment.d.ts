declare module 'moment/locale/id'
