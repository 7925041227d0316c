import type { renter as english } from '@/lang/en/renter'
import type { Translation } from '@/lang/types'

export const renter: Translation<typeof english> = {
  title: 'Penyewa',
  memberSince: 'Anggota sejak %{date}',
  completed: 'Selesai',
  cancelled: 'Dibatalkan',
  ratings: '%{count} penilaian',
  noRatings: 'Belum dinilai',
  call: 'Telepon %{phone}',
  cannotCall: 'Perangkat ini tidak bisa menelepon',
  rentals: 'Riwayat sewa di tempat Anda',
  noRentals: 'Penyewa ini belum pernah menyewa dari Anda.',
  customer: {
    title: 'Pelanggan',
    since: 'Pelanggan Anda sejak %{date}',
    rentals: 'Sewa di tempat Anda',
    edit: 'Ubah nama atau telepon',
    editHint: 'Perubahan tampil di semua pesanannya.',
    saved: 'Pelanggan disimpan',
  },
  rate: 'Beri nilai',
  rateHint: 'Pemilik lain hanya melihat nilai rata-rata. Catatan hanya untuk tim Anda. Nilai tidak bisa diubah.',
  rating: 'Nilai',
  stars: '%{count} dari 5',
  note: 'Catatan (opsional)',
  rated: 'Nilai disimpan',
}
