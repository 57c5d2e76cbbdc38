export interface BusinessType {
  englishNames: string[];
  frenchNames: string[];
  /** In the format of the import's `hours` column. */
  schedules: string[];
  closesOnHolidays: boolean;
}

export const SHIPPING_COUNTER: BusinessType = {
  englishNames: ['Print & Copy', 'Pack & Ship', 'Mailboxes', 'Parcel Stop', 'Office Supply', 'Stationers'],
  frenchNames: ['Papeterie', 'Imprimerie'],
  schedules: [
    'Mon-Fri 08:00-20:00; Sat 09:00-18:00; Sun 10:00-17:00',
    'Mon-Sat 09:00-18:00',
    'Mon-Fri 08:30-18:30; Sat 09:00-17:00',
    'Mon-Fri 09:00-19:00; Sat-Sun 10:00-16:00',
    'Mon-Fri 09:00-17:00',
  ],
  closesOnHolidays: true,
};

export const BUSINESS_TYPES: BusinessType[] = [
  SHIPPING_COUNTER,
  {
    englishNames: ['Convenience', 'Mini Mart', 'Corner Store', 'Deli & Grocery', 'Food Mart'],
    frenchNames: ['Dépanneur'],
    schedules: ['Daily 00:00-24:00', 'Daily 06:00-24:00', 'Daily 07:00-23:00', 'Sun-Thu 07:00-23:00; Fri-Sat 7am-2am'],
    closesOnHolidays: false,
  },
  {
    englishNames: ['Pharmacy', 'Market', 'Grocery', 'General Store', 'Natural Foods'],
    frenchNames: ['Pharmacie', 'Épicerie', 'Marché'],
    schedules: [
      'Daily 08:00-22:00',
      'Mon-Sat 07:30-21:00; Sun 09:00-19:00',
      'Mon-Fri 09:00-21:00; Sat-Sun 10:00-18:00',
    ],
    closesOnHolidays: false,
  },
  {
    englishNames: ['Hardware', 'Pet Supply', 'Garden & Home', 'Cycle Works', 'Outfitters'],
    frenchNames: ['Quincaillerie', 'Animalerie'],
    schedules: [
      'Mon-Fri 07:30-18:00; Sat 08:00-17:00; Sun 10:00-15:00',
      'Mon-Sat 08:00-19:00; Sun 10:00-17:00',
      'Tue-Sat 10:00-18:00',
    ],
    closesOnHolidays: true,
  },
  {
    englishNames: ['Books', 'Cards & Gifts', 'Florist', 'Records', 'Games & Comics'],
    frenchNames: ['Librairie', 'Fleuriste'],
    schedules: [
      'Mon-Sat 10:00-19:00; Sun 11:00-17:00',
      'Tue-Sun 11:00-20:00',
      'Mon-Wed 10:00-18:00; Thu-Fri 10:00-21:00; Sat-Sun 10:00-17:00',
    ],
    closesOnHolidays: true,
  },
  {
    englishNames: ['Dry Cleaners', 'Shoe Repair', 'Phone Repair', 'Tailors', 'Framing'],
    frenchNames: ['Nettoyeur', 'Cordonnerie'],
    schedules: [
      'Mon-Fri 07:00-19:00; Sat 08:00-17:00',
      'Mon-Fri 09:00-12:30, 13:30-18:00; Sat 10:00-14:00',
      'Mon-Sat 09:30-13:00, 14:00-19:00',
    ],
    closesOnHolidays: true,
  },
];
