import type { legal as spanish } from '../es/legal';

const privacy = {
  title: 'Privacy',
  summary: 'No accounts, no ads and no trackers. Your history stays with you.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your history, favorites, health profile, chats and drafts are stored only on your phone. Alerts are calculated there too.',
        'You can remove them in Settings, with “Delete all local data”. Your preferences, the install identifier, the counts of the free scan and of today’s messages, and your subscription status are kept.',
      ],
    },
    {
      heading: 'When you scan or search',
      paragraphs: [
        'The camera reads the code on your phone. Our server receives the code or your search, your IP address and a random identifier of this install.',
        'We neither store nor log who looked up what. The IP address is used only to limit abuse.',
      ],
    },
    {
      heading: 'When you add a product',
      paragraphs: [
        'With your consent, we send the three photos to an external artificial intelligence (AI) service that reads the label. We first remove their location and other metadata.',
        "The product's data and the front photo become public. The other two photos are kept for moderators. Keep people and documents out of the picture.",
        'We store the photos and the data with your install identifier, which also serves to count your contributions of the day and to block abuse. If you do not finish, we delete them after about 7 days. If a moderator rejects them, we delete the photos.',
      ],
    },
    {
      heading: 'When you use the assistant',
      paragraphs: [
        "Your question, the chat's latest messages and the product's data go to an external AI service, without your identifier. Our server does not store the conversation: it only counts the day's messages for each install and for a hash of the IP address, and deletes those counts the next day.",
        'Your health profile is sensitive data, and you do not have to share it. It is sent only if you turn that option on, and you can turn it off in Settings at any time.',
        'The AI services may be outside Colombia, and have their own retention periods.',
      ],
    },
    {
      heading: 'When you report an error',
      paragraphs: [
        "We store the product's code, the reason, your note and, if you report the assistant, that reply. A report carries neither your identifier nor your IP address.",
      ],
    },
    {
      heading: 'Apple and Google',
      paragraphs: [
        "Your phone's store processes payments. Pilas sees neither your card nor your name.",
        "On Android, codes are read with Google's ML Kit, which may send diagnostic and usage data to Google.",
        'On iPhone, iCloud and computer backups can include the data of Pilas, including your history, profile, chats and drafts with their photos. You can exclude Pilas in the iCloud settings. On Android, backups of Pilas are turned off.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        "Under Colombia's Ley 1581 de 2012, you can access, update, correct and delete your personal data, ask for proof of your consent, learn how the data has been used and withdraw that consent, free of charge.",
        'For the data of your contributions, use the contact on the store listing of Pilas, and include the identifier shown in “About Pilas”. If we do not respond, you can turn to the Superintendencia de Industria y Comercio.',
      ],
    },
  ],
};

const terms = {
  title: 'Terms of use',
  summary: 'What you can expect from Pilas, and what we expect from you.',
  sections: [
    {
      heading: 'The service',
      paragraphs: [
        'Pilas gives information about packaged food. By using it, you accept these terms.',
        'The first scan is free. So are reopening your history and adding products.',
      ],
    },
    {
      heading: 'The subscription',
      paragraphs: [
        'It includes unlimited scans, personal alerts, search and up to 40 assistant messages a day.',
        'It is monthly or annual. You see the price before you confirm, and it is charged to your store account. It renews automatically for the same period until you cancel it.',
        'Pilas confirms your subscription with the store. If it cannot do so for more than 7 days, it pauses the benefits until it can.',
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel in the store, from “Manage or cancel” in Settings, at least 24 hours before the renewal. You keep the benefits until the end of the paid period.',
        'Uninstalling Pilas or deleting your data does not cancel the subscription. Refunds are requested from the store.',
        'When the subscription ends, your history and profile are kept, but alerts are turned off.',
      ],
    },
    {
      heading: 'Your contributions',
      paragraphs: [
        'Send only photos that you took and data that matches the label. By sending them, you allow us to store them and to publish the data and the front photo for everyone.',
        'We may correct or remove a contribution, and block contributions from an install that abuses the service.',
      ],
    },
    {
      heading: 'The data and its limits',
      paragraphs: [
        'The data comes from Open Food Facts, under the ODbL license, and from the community. It can be incomplete, outdated or wrong, and the service can be interrupted.',
        'Pilas gives no medical advice. Trademarks belong to their owners.',
        'None of the above limits your consumer rights under Colombian law.',
      ],
    },
  ],
};

const disclaimer = {
  title: 'Health disclaimer',
  summary: 'Pilas is informational and does not replace professional medical or nutrition advice.',
  sections: [
    {
      heading: 'If you have an allergy',
      paragraphs: [
        'Always read the package. Recipes change and our data can be wrong, so the absence of an alert does not guarantee that you can eat a product.',
        'If you have a severe reaction, call emergency services: 123 in Colombia.',
      ],
    },
    {
      heading: 'The score and the seals',
      paragraphs: [
        "The score is our reading of the label. It does not know your portions, the rest of your diet or your health. Each additive's risk is also our own reading of public evidence.",
        'We calculate the seals from the data that we have, and they can differ from those on the package. Pilas does not represent the Ministry of Health or Invima.',
      ],
    },
    {
      heading: 'Artificial intelligence',
      paragraphs: [
        'The assistant and label reading use AI, and can be wrong. Ask a professional before you change your diet or a treatment, especially in pregnancy, in childhood or if you have a medical condition.',
      ],
    },
  ],
};

const about = {
  title: 'About Pilas',
  version: 'Version {{version}}',
  creditsTitle: 'Credits and licenses',
  credits: {
    openFoodFacts: 'Pilas contains product data from Open Food Facts and its contributors.',
    odbl: 'The Open Food Facts data is available under the ODbL 1.0.',
    fredoka: 'Typeface by The Fredoka Project Authors, under the SIL Open Font License 1.1.',
    ionicons: 'Icons by Ionic, under the MIT License.',
  },
  installId: {
    title: 'Install identifier',
    description: 'It is random. You need it only for a request about your contributions.',
  },
};

export const legal: typeof spanish = { privacy, terms, disclaimer, about };
