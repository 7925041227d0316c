import type { newDates as english } from '@/lang/en/newDates'
import type { Translation } from '@/lang/types'

export const newDates: Translation<typeof english> = {
  change: {
    title: 'Minta tanggal baru',
    banner: 'Permintaan tanggal baru',
    booked: 'Dipesan',
    asked: 'Tanggal baru: %{dates}',
    samePrice: 'Harga tetap',
    newUnit: 'Pesanan ini sendiri pindah ke %{plate}.',
    accept: 'Terima tanggal baru',
    accepted: 'Tanggal baru diterima',
    rejectTitle: 'Tolak tanggal baru?',
    rejectMessage: 'Pesanan tetap seperti semula: %{dates}.',
    rejectConfirm: 'Tolak tanggal baru',
    rejected: 'Tanggal baru ditolak',
  },
  dates: {
    action: 'Ubah tanggal',
    extend: 'Perpanjang',
    extendTitle: 'Perpanjang sewa',
    agreed: 'Anda bisa menambah waktu tanpa biaya. Hanya penyewa yang bisa mengurangi waktu atau setuju membayar lebih, lewat aplikasinya.',
    total: 'Total lain (opsional)',
    newTotal: 'Total baru',
    confirm: 'Simpan tanggal',
    done: 'Tanggal diubah',
  },
}
