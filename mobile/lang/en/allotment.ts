export const allotment = {
  title: 'Allotment',
}
