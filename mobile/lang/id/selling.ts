import type { selling as english } from '@/lang/en/selling'
import type { Translation } from '@/lang/types'

export const selling: Translation<typeof english> = {
  title: 'Aturan sewa',
  hint: 'Jeda antarsewa, batas pemesanan, jam serah terima',
  ownerOnly: 'Hanya pemilik yang bisa mengubahnya.',
  on: 'Aktif',
  off: 'Nonaktif',
  staysAsIs: 'Pesanan dan permintaan yang sudah ada tidak berubah.',
  saved: 'Aturan sewa tersimpan',
  shorter: '%{rule}: lebih singkat',
  longer: '%{rule}: lebih lama',
  noTime: '0 mnt',
  turnaround: {
    title: 'Jeda antarsewa',
    hint: 'Sewakan lagi mobil di hari ia kembali',
    off: 'Mobil yang kembali pukul %{back} bisa keluar lagi esok harinya.',
    sameDay: 'Mobil yang kembali pukul %{back} bisa keluar lagi pukul %{out}.',
    nextDay: 'Mobil yang kembali pukul %{back} bisa keluar lagi pukul %{out} esok harinya.',
    suggested: 'Banyak mobil kembali terlambat. %{time} memberi waktu untuk itu dan untuk mencuci.',
    summary: 'Jeda %{time}',
  },
  notice: {
    title: 'Batas pemesanan',
    hint: 'Waktu minimal dari permintaan sampai pengambilan',
    off: 'Penyewa bisa memesan untuk saat ini juga.',
    example: 'Permintaan yang masuk sekarang paling cepat mulai %{time}.',
    summary: 'Pesan %{time} sebelumnya',
  },
  hours: {
    title: 'Jam serah terima',
    hint: 'Kapan penyewa bisa mengambil dan mengembalikan',
    from: 'Dari',
    to: 'Sampai',
    off: 'Penyewa bisa memilih jam berapa pun, siang atau malam.',
    sameDay: 'Pengambilan dan pengembalian pukul %{from} sampai %{to}, setiap hari.',
    overnight: 'Pengambilan dan pengembalian pukul %{from} sampai %{to} esok harinya.',
    oneTime: 'Pengambilan dan pengembalian hanya tepat pukul %{from}.',
  },
}
