import type { en } from './en'

const answerBy = (deadline: string): string =>
  `Jawab di aplikasi sebelum ${deadline}, atau permintaan akan kedaluwarsa.\nEmail ini dapat dimatikan di Pengaturan.`

export const id: typeof en = {
  signInCode: (code) => ({
    subject: `${code} adalah kode Car Rental Owner Anda`,
    text: `Masukkan ${code} di aplikasi. Kode ini berlaku satu kali, selama 10 menit.\n\n`
      + 'Jika Anda tidak memintanya, abaikan email ini.',
  }),
  invitation: (business) => ({
    subject: `Bergabunglah dengan ${business} di Car Rental Owner`,
    text: `${business} mengundang Anda untuk menangani pesanannya.\n\nBuka aplikasi Car Rental Owner, `
      + 'lalu daftar atau masuk dengan alamat email ini. Di sana Anda bisa bergabung atau menolak.',
  }),
  newRequest: ({ renter, car, period, earnings, deadline }) => ({
    subject: `Permintaan baru: ${car}`,
    text: `${renter} ingin menyewa ${car}.\n\n${period}\nPendapatan usaha: ${earnings}.\n\n${answerBy(deadline)}`,
  }),
  newDates: ({ renter, car, period, earnings, deadline }, booked) => ({
    subject: `Permintaan ubah jadwal: ${car}`,
    text: `${renter} ingin mengubah jadwal sewa ${car}.\n\nSaat ini: ${booked}\nDiminta: ${period}\n`
      + `Total pendapatan usaha menjadi ${earnings}.\n\n${answerBy(deadline)}`,
  }),
  reminder: ({ subject, text }) => ({
    subject: `Pengingat, segera kedaluwarsa. ${subject}`,
    text: `Permintaan ini belum dijawab.\n\n${text}`,
  }),
}
