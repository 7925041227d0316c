import type { business as english } from '@/lang/en/business'
import type { Translation } from '@/lang/types'

export const business: Translation<typeof english> = {
  setupTitle: 'Daftarkan Usaha',
  profileTitle: 'Profil usaha',
  intro: 'Perkenalkan usaha Anda dan tempat penyewa mengambil mobil.',
  name: 'Nama usaha',
  city: 'Kota',
  phone: 'Nomor telepon',
  pickup: 'Lokasi pengambilan',
  address: 'Alamat pengambilan',
  useLocation: 'Pakai lokasi saya',
  removePin: 'Hapus pin',
  pinHint: 'Pin memudahkan penyewa menemukan Anda. Alamat saja juga cukup.',
  movePinHint: 'Ketuk peta atau geser pin untuk memindahkannya.',
  timeZone: 'Zona waktu',
  timeZoneHint: 'Hari dan jam mengikuti zona ini. Tidak bisa diubah setelah ada mobil.',
  payout: 'Rekening pencairan (opsional)',
  bankName: 'Nama bank',
  accountNo: 'Nomor rekening',
  saved: 'Usaha disimpan',
  signOut: 'Keluar',
  invitedHint: 'Masuk sebagai %{email}. Undangan ke alamat ini akan tampil di sini.',
  pending_review: {
    title: 'Menunggu Peninjauan',
    message: 'Anda sudah bisa menambah mobil. Setelah usaha disetujui marketplace, mobil tampil bagi penyewa dan Anda bisa menerima pesanan.',
  },
  suspended: {
    title: 'Ditangguhkan',
    message: 'Mobil Anda disembunyikan dan Anda tidak bisa menerima pesanan. Serah terima dan pengembalian tetap bisa dilakukan. Hubungi marketplace.',
  },
}
