export const renter = {
  title: 'Renter',
}
