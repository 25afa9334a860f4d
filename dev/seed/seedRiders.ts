import type { ProfileFields } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { updateUser } from '@kelok/server/features/account/userQueries';
import { subDays } from 'date-fns';

import { createSeedPhoto } from './factories/photos';
import { createUser, type TestUser } from './factories/users';
import type { PictureSubject } from './pictures/pictureSubjects';

const PROFILES = {
  an_tren_deo: {
    language: 'en',
    locationText: 'Da Nang',
    bio: 'Weekend passes, weekday traffic. Always stops for coffee.',
  },
  linh_danang: { language: 'vi', locationText: 'Đà Nẵng', bio: 'Mê đèo, mê biển, mê cà phê muối.' },
  minh_cb500: {
    language: 'vi',
    locationText: 'Huế',
    bio: 'CB500X. Dẫn đoàn cuối tuần, không bỏ ai lại phía sau.',
  },
  ploy_cnx: { language: 'th', locationText: 'เชียงใหม่', bio: 'ขี่ขึ้นดอยทุกเสาร์ แวะทุกร้านกาแฟ' },
  budi_minang: {
    language: 'id',
    locationText: 'Bukittinggi',
    bio: 'Sunmori, sate Padang, pulang sebelum hujan.',
  },
  sari_vespa: { language: 'id', locationText: 'Padang', bio: 'Pelan-pelan asal sampai.' },
  jun_rizal: {
    language: 'fil',
    locationText: 'Antipolo',
    bio: 'Marilaque tuwing Linggo. Bulalo ang finish line.',
  },
  aina_kl: { language: 'ms', locationText: 'Kuala Lumpur', bio: 'Konvoi santai, teh tarik wajib.' },
} satisfies Record<string, Omit<ProfileFields, 'username'>>;

export type SeededUsername = keyof typeof PROFILES;
export type SeededRiders = Record<SeededUsername, TestUser>;

export async function seedRiders(context: ServerContext): Promise<SeededRiders> {
  const riders: Record<string, TestUser> = {};
  for (const [index, [username, profile]] of Object.entries(PROFILES).entries()) {
    const createdAt = subDays(context.clock.now(), 500 - index * 40);
    const rider = await createUser(context, { ...profile, username, createdAt });
    const avatar = await createSeedPhoto(context, rider, `avatar_${index + 1}` as PictureSubject);
    await updateUser(context.db, rider.id, { avatar });
    riders[username] = { ...rider, avatar };
  }
  return riders as SeededRiders;
}
