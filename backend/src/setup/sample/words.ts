export const GIVEN_NAMES = [
  'Adi', 'Agus', 'Andini', 'Anisa', 'Arif', 'Ayu', 'Bagas', 'Bayu', 'Budi', 'Citra', 'Dewi', 'Dimas', 'Eka', 'Fajar',
  'Fitri', 'Galih', 'Hendra', 'Indah', 'Intan', 'Joko', 'Kartika', 'Laras', 'Made', 'Maya', 'Nadia', 'Putri', 'Rangga',
  'Ratna', 'Reza', 'Rizky', 'Sari', 'Sekar', 'Taufik', 'Wahyu', 'Wulan', 'Yusuf',
]

export const FAMILY_NAMES = [
  'Anggraini', 'Firmansyah', 'Gunawan', 'Halim', 'Harahap', 'Hartono', 'Hidayat', 'Kurniawan', 'Kusuma', 'Lubis',
  'Mahendra', 'Nasution', 'Nugroho', 'Permana', 'Prasetyo', 'Pratama', 'Purnama', 'Rahman', 'Santoso', 'Saputra',
  'Setiawan', 'Siregar', 'Sitompul', 'Tanjung', 'Utama', 'Wibowo', 'Wijaya', 'Yulianto',
]

export const NO_CAR_FREE = 'No car available'

export const REJECT_REASONS = ['Renter not verified', 'Delivery too far', 'No driver available', 'Too short notice']

export const CANCEL_REASONS = ['The renter asked by phone', 'The car needs a repair']

export const RETURN_NOTES = [
  'Clean, with a full tank',
  'Half a tank; fuel paid in cash',
  'Small scratch on the rear bumper',
  'Needs a wash: sand in the back',
]

/** By rating, from 1 to 5. */
export const REVIEW_NOTES = [
  'Smoked in the car', 'Hard to reach', 'Brought the car back dirty', 'No trouble', 'Careful driver, welcome again',
]

/** The renter speaks first, and the two take turns. */
export const EXCHANGES = [
  ['Halo, mobilnya bisa diantar ke Stasiun Tugu?', 'Bisa, Kak. Kami tunggu di pintu timur ya.', 'Siap, terima kasih!'],
  ['Selamat siang, syaratnya apa saja ya?', 'Cukup KTP dan SIM A yang masih berlaku, Kak.'],
  [
    'Boleh dibawa ke Dieng?',
    'Boleh, Kak. Hati-hati, jalannya menanjak dan sering berkabut.',
    'Baik, terima kasih infonya.',
  ],
  ['Apakah harganya sudah termasuk bensin?', 'Belum, Kak. Tangki penuh saat diambil, mohon dikembalikan penuh juga.'],
  [
    'Hi! Do you have a child seat? Our daughter is three.',
    'Yes, we will fit one before you arrive. No extra charge.',
    'Perfect, thank you!',
  ],
  [
    'Hello, can we take the car to Borobudur for the sunrise?',
    'Of course. Leave by 4 in the morning and you will be in good time.',
  ],
  [
    'Is there room for three large suitcases?',
    'It will be tight, but they fit with a seat folded down.',
    'Great, see you then.',
  ],
]
