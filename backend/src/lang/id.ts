import type { en } from './en'

export const id: typeof en = {
  signInCode: (code) => ({
    subject: `${code} adalah kode Car Rental Owner Anda`,
    text: `Masukkan ${code} di aplikasi. Kode ini berlaku satu kali, selama 10 menit.\n\nJika Anda tidak memintanya, abaikan email ini.`,
  }),
  invitation: (business) => ({
    subject: `Bergabunglah dengan ${business} di Car Rental Owner`,
    text: `${business} mengundang Anda untuk menangani pesanannya.\n\nBuka aplikasi Car Rental Owner, `
      + 'lalu daftar atau masuk dengan alamat email ini. Di sana Anda bisa bergabung atau menolak.',
  }),
  newRequest: ({ renter, car, period, earnings, deadline }) => ({
    subject: `Permintaan baru: ${car}`,
    text: `${renter} ingin menyewa ${car}.\n\n${period}\nPendapatan usaha: ${earnings}.\n\nJawab di aplikasi sebelum ${deadline}, atau permintaan akan kedaluwarsa.\nEmail ini dapat dimatikan di Pengaturan.`,
  }),
}
