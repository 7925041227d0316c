import type { Mail } from '../utils/mailer'

interface RequestFacts {
  renter: string
  car: string
  period: string
  earnings: string
  deadline: string
}

const answerBy = (deadline: string): string =>
  `Answer in the app by ${deadline}, or the request expires.\nYou can turn these mails off in Settings.`

export const en = {
  signInCode: (code: string): Mail => ({
    subject: `${code} is your Car Rental Owner code`,
    text: `Enter ${code} in the app. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this mail.`,
  }),
  invitation: (business: string): Mail => ({
    subject: `Join ${business} on Car Rental Owner`,
    text: `${business} has invited you to handle its bookings.\n\nOpen the Car Rental Owner app `
      + 'and sign up or sign in with this e-mail address. You can then join or decline.',
  }),
  newRequest: ({ renter, car, period, earnings, deadline }: RequestFacts): Mail => ({
    subject: `New request: ${car}`,
    text: `${renter} asks for the ${car}.\n\n${period}\nThe business earns ${earnings}.\n\n${answerBy(deadline)}`,
  }),
  newDates: ({ renter, car, period, earnings, deadline }: RequestFacts, booked: string): Mail => ({
    subject: `Request for new dates: ${car}`,
    text: `${renter} asks for new dates for the ${car}.\n\nBooked: ${booked}\nAsked for: ${period}\n`
      + `The business would earn ${earnings} in all.\n\n${answerBy(deadline)}`,
  }),
  reminder: ({ subject, text }: Mail): Mail => ({
    subject: `Reminder, expires soon. ${subject}`,
    text: `Nobody has answered this request yet.\n\n${text}`,
  }),
}
