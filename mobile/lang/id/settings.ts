import type { settings as english } from '@/lang/en/settings'
import type { Translation } from '@/lang/types'

export const settings: Translation<typeof english> = {
  profileHint: 'Kontak, lokasi, dan rekening',
  notifications: 'Notifikasi',
  switches: {
    requests: { title: 'Permintaan baru', hint: 'Tampil saat aplikasi terbuka' },
    messages: { title: 'Pesan obrolan', hint: 'Tampil saat aplikasi terbuka' },
    request_emails: { title: 'Permintaan lewat e-mail', hint: 'Tetap sampai saat aplikasi ditutup' },
  },
  language: 'Bahasa',
  account: 'Akun',
  roles: { owner: 'Pemilik', staff: 'Staf' },
  leave: {
    title: 'Berhenti sebagai staf',
    question: 'Berhenti dari %{name}?',
    message: 'Akses Anda ke pesanan dan obrolannya langsung berakhir. Untuk kembali, Anda perlu undangan baru.',
    action: 'Berhenti',
    done: 'Anda sudah berhenti dari %{name}',
  },
  deletion: {
    title: 'Ajukan Penghapusan Data',
    question: 'Hapus data Anda?',
    owner: 'Usaha Anda langsung ditutup: mobil tidak lagi tampil bagi penyewa dan staf kehilangan akses. Anda tidak bisa masuk lagi, lalu marketplace menghapus akun, kontak, rekening, foto, dan obrolan Anda. Ini tidak bisa dibatalkan.',
    person: 'Anda tidak bisa masuk lagi, lalu marketplace menghapus akun Anda. Ini tidak bisa dibatalkan.',
    action: 'Hapus data saya',
    received: 'Permintaan penghapusan data Anda sudah diterima',
    ownerIsBusy: 'Masih ada pesanan aktif. Jawab semua permintaan, lalu selesaikan atau batalkan semua sewa terlebih dahulu.',
    staffIsBusy: 'Usaha ini masih punya pesanan aktif. Berhentilah sebagai staf dahulu, lalu ajukan penghapusan.',
  },
  staff: {
    title: 'Staf',
    hint: 'Undang dan hapus staf',
    intro: 'Staf menangani pesanan, obrolan, dan serah terima. Mereka tidak bisa mengubah harga, rekening, atau daftar staf, dan tidak bisa melihat statistik.',
    invite: 'Undang lewat e-mail',
    inviteHint: 'Ia masuk dengan alamat ini, lalu bergabung atau menolak. Ia tidak boleh tergabung di usaha lain.',
    send: 'Kirim',
    sent: 'Undangan terkirim',
    invited: 'Diundang, belum bergabung',
    remove: 'Hapus %{email}',
    removeAction: 'Hapus',
    active: {
      question: 'Hapus staf ini?',
      message: '%{email} langsung kehilangan akses. Anda bisa mengundangnya lagi.',
    },
    pending: { question: 'Tarik undangan ini?', message: '%{email} tidak bisa lagi bergabung dengan undangan ini.' },
  },
}
