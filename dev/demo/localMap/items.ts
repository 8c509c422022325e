import { randomUUID } from 'node:crypto';
import { currencyDecimals, type ItemCategory } from '@driver-alert/core';
import type { Demo } from '../content';
import { ITEM_PICTURES } from './itemPictures';
import { besideDrive, uploadPicture, type Roadside } from './listing';

interface DemoItem {
  seller: string;
  title: string;
  description: string;
  category: ItemCategory;
  price: number;
  picture: keyof typeof ITEM_PICTURES;
  at: Roadside;
  /** What Bruno asks the seller. */
  question?: string;
  /** Why Bruno tells the moderators. */
  complaint?: string;
}

/** Most lie too far from the drive to alert, so that its first warning is of a hazard. */
const ITEMS: DemoItem[] = [
  {
    seller: 'Carla',
    title: 'Red road bike, 54 cm',
    description: 'Steel frame, new tyres and brake pads. Come and ride it round the block.',
    category: 'sports',
    price: 4800,
    picture: 'bicycle',
    at: [950, 90],
    question: 'Hi! Is the bike still available?',
  },
  {
    seller: 'Carla',
    title: 'Green velvet armchair',
    description: 'From a home with no pets or smoke. The cushion comes with it.',
    category: 'furniture',
    price: 3200,
    picture: 'armchair',
    at: [1650, -120],
  },
  {
    seller: 'Lucía',
    title: 'Classical guitar',
    description: 'Full size, with a soft case and a spare set of strings.',
    category: 'books_music',
    price: 2500,
    picture: 'guitar',
    at: [500, -450],
  },
  {
    seller: 'Lucía',
    title: 'A box of novels',
    description: 'About thirty. Free to whoever takes them all.',
    category: 'books_music',
    price: 0,
    picture: 'books',
    at: [150, -420],
  },
  {
    seller: 'Mateo',
    title: '35 mm film camera',
    description: 'With a 50 mm lens. The light meter works.',
    category: 'electronics',
    price: 3900,
    picture: 'camera',
    at: [10, 440],
  },
  {
    seller: 'Mateo',
    title: 'Steel toolbox, full',
    description: 'Spanners from 8 to 19 mm, pliers, screwdrivers and a hammer.',
    category: 'tools',
    price: 1400,
    picture: 'toolbox',
    at: [1250, 520],
  },
  {
    seller: 'Sofía',
    title: 'Yellow desk lamp',
    description: 'Its arm stays where you put it. Bulb included.',
    category: 'home_garden',
    price: 650,
    picture: 'lamp',
    at: [800, 560],
  },
  {
    seller: 'Sofía',
    title: 'Rubber plant in a clay pot',
    description: '90 cm tall, and has outgrown our hall.',
    category: 'home_garden',
    price: 450,
    picture: 'plant',
    at: [1100, -470],
  },
  {
    seller: 'Tomás',
    title: 'NEW PHONES 90% OFF',
    description: 'Pay by wire transfer first. No viewing.',
    category: 'electronics',
    price: 99,
    picture: 'phone',
    at: [2000, 600],
    complaint: 'Looks like a scam: asks for payment before you can see it.',
  },
];

/** Lists each item that its seller does not have from the last time. */
export async function placeItems(demo: Demo): Promise<void> {
  const { currency } = demo.town;
  const bruno = await demo.signIn('Bruno');
  for (const { seller, price, picture, at, question, complaint, ...words } of ITEMS) {
    const { call } = await demo.signIn(seller);
    if ((await call('listMyItems', {})).items.some(({ title }) => title === words.title)) continue;

    const id = randomUUID();
    const priceCents = price * 10 ** currencyDecimals(currency);
    const photoUrls = [await uploadPicture(call, ITEM_PICTURES[picture])];
    await call('createItem', {
      body: { ...words, ...besideDrive(demo, at), id, priceCents, currency, photoUrls },
    });
    if (question) {
      const { conversation } = await bruno.call('openConversation', { body: { itemId: id } });
      const body = { id: randomUUID(), text: question };
      await bruno.call('sendMessage', { params: { id: conversation.id }, body });
    }
    if (complaint) {
      await bruno.call('flag', {
        body: { id: randomUUID(), targetType: 'item', targetId: id, reason: complaint },
      });
    }
  }
}
