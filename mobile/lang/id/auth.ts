import type { auth as english } from '@/lang/en/auth'
import type { Translation } from '@/lang/types'

export const auth: Translation<typeof english> = {
  tagline: 'Mobil, pesanan, dan pendapatan Anda dalam genggaman',
  email: 'E-mail',
  password: 'Kata sandi',
  newPassword: 'Kata sandi baru',
  passwordHint: 'Minimal 8 karakter',
  signIn: 'Masuk',
  signUp: 'Daftar',
  sendCode: 'Kirim kode',
  useCode: 'Masuk dengan kode',
  usePassword: 'Masuk dengan kata sandi',
  forgot: 'Lupa kata sandi?',
  intro: {
    code: 'Kami akan mengirim kode sekali pakai ke e-mail Anda.',
    signUp: 'Kami akan mengirim kode untuk memastikan alamat e-mail Anda.',
    reset: 'Buat kata sandi baru. Kami akan mengirim kode konfirmasi ke e-mail Anda.',
  },
  checkMail: 'Periksa e-mail Anda',
  codeSent: 'Kode 6 angka sudah dikirim ke %{email}. Berlaku 10 menit.',
  code: 'Kode',
  confirm: 'Konfirmasi',
  resend: 'Kirim kode baru',
  resent: 'Kode baru sedang dikirim',
  changeEmail: 'Ganti e-mail',
  wrongPassword: 'E-mail atau kata sandi salah',
  wrongCode: 'Kode salah atau sudah tidak berlaku',
}
