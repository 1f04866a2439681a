import type { MessageContent, Role } from '../model';

interface ConversationSeed {
  otherLogin: string;
  /** The shop owner's role. */
  role: Role;
  isUnread: boolean;
  createMessages: (priceCents: number) => MessageContent[];
}

function createBuyerText(text: string): MessageContent {
  return { type: 'text', sender: 'buyer', text };
}

function createSellerText(text: string): MessageContent {
  return { type: 'text', sender: 'seller', text };
}

/** Offers three quarters of the price, in whole units. */
function createOffer(priceCents: number): MessageContent {
  return { type: 'offer', sender: 'buyer', priceCents: Math.round((priceCents * 0.75) / 100) * 100 };
}

function createQuestion(otherLogin: string, isUnread: boolean, text: string): ConversationSeed {
  return { otherLogin, role: 'seller', isUnread, createMessages: () => [createBuyerText(text)] };
}

/** Newest first. The conversation at index N is about the listing at index N. */
export const CONVERSATION_SEEDS: ConversationSeed[] = [
  createQuestion('thrift.magpie', true, 'Hi! Is this still available?'),
  {
    otherLogin: 'friperie.du.coin',
    role: 'seller',
    isUnread: true,
    createMessages: (priceCents) => [
      createBuyerText('Bonjour, la robe est-elle doublée ?'),
      createSellerText('Bonjour ! Oui, elle est doublée jusqu’aux genoux.'),
      createBuyerText('Parfait, je vous fais une offre 🙂'),
      createOffer(priceCents),
    ],
  },
  createQuestion('zweite.runde', true, 'Hallo, aus welchem Material ist der Pullover? Kratzt er?'),
  {
    otherLogin: 'denim.archive',
    role: 'seller',
    isUnread: false,
    createMessages: () => [
      createBuyerText('Are these high waisted?'),
      createSellerText('Yes, they sit right on the waist.'),
      { type: 'promotion', campaign: 'wardrobe-spotlight' },
      createBuyerText('nice, whats the lowest you would go?'),
    ],
  },
  createQuestion('armario.vintage', true, 'Hola, ¿me puedes pasar las medidas de hombro a hombro?'),
  {
    otherLogin: 'attic.finds',
    role: 'buyer',
    isUnread: true,
    createMessages: () => [createBuyerText('Could you post it on Monday?'), createSellerText('Yes, no problem.')],
  },
  createQuestion('seconda.mano', false, 'Ciao, il cappotto ha macchie o difetti?'),
  createQuestion('kringloop.kast', false, 'Hoi! Krijg ik korting als ik twee dingen van je koop?'),
  createQuestion('szafa.retro', false, 'Dzień dobry, kiedy może być wysyłka?'),
  createQuestion('roupa.com.historia', false, 'Olá, pode reservar até sexta-feira?'),
  createQuestion('quick.deals.24', false, 'Can I pay you by bank transfer instead? Message me outside the app'),
  {
    otherLogin: 'little.hangers',
    role: 'seller',
    isUnread: false,
    createMessages: (priceCents) => [
      createOffer(priceCents),
      { type: 'status', text: 'The offer has expired.' },
      createSellerText('Sorry I missed this. Send it again and I will accept.'),
      createBuyerText('Thank you so much!'),
    ],
  },
];
