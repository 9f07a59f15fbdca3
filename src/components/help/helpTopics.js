/** @typedef {{ title: string, paragraphs: string[] }} Topic */

/** @type {Record<string, Topic[]>} */
export const HELP_TOPICS = {
  'How it works': [
    {
      title: 'Plans',
      paragraphs: [
        'A plan holds up to 20 levels for one asset. Each is a price at which you mean to buy or sell, with an optional amount and note. You can plan a purchase while you hold nothing.',
        'Save plan keeps it as a Draft. A Draft can be changed, and is not tracked.',
        'New cycle moves the levels around the current price, keeping each one’s % offset from the anchor price, which is the price when you set them. It opens them as a new Draft.',
      ],
    },
    {
      title: 'Arming',
      paragraphs: [
        'Arming locks the levels for this cycle and turns on tracking. A buy level needs attention once a fresh price is at or below it, and a sell level once one is at or above it.',
        'The flag stays if the price moves back. The app never marks a level missed: only you do, with Record decision.',
      ],
    },
    {
      title: 'Feed status',
      paragraphs: [
        'Live: every price is fresh, which means less than five minutes old. Prices are fetched once a minute.',
        'Warming up: the app has just opened and is waiting for its first price.',
        'Stale: at least one asset has no fresh price, so its levels are not checked.',
        'Retrying: the last request failed. Tap the chip for the reason and the next try.',
        'Offline: there is no connection. The last price shows with its age, and flags nothing.',
        'No prices: the journal has no asset that the source covers.',
      ],
    },
    {
      title: 'Discipline',
      paragraphs: [
        'A cycle completes when every level has a decision. Its score is the share of levels that you followed. The ring pools the decisions of all completed cycles; a cycle replaced unfinished gets no credit.',
        'The score measures how closely you kept to your own rules. It does not measure profit, investment quality or future results.',
      ],
    },
    {
      title: 'Saved data',
      paragraphs: [
        'Holdings, plans and decisions stay on this device, with no account. Removing an asset deletes all of them for that asset.',
        'The phone app keeps a second copy in its private folder, in case the system clears its database. In a browser, clearing this site’s data deletes the journal.',
        'Your device’s backups can hold the journal and your API keys. Backups and exported reports are outside the app’s control.',
      ],
    },
  ],
  FAQs: [
    {
      title: 'Will I be alerted while the app is closed?',
      paragraphs: [
        'No. Prices are watched only while the app is open, and it sends no notifications.',
      ],
    },
    {
      title: 'The price touched my level. Why was it not flagged?',
      paragraphs: [
        'The app sees one price a minute, from one source, while it is open. It can miss a move between two prices, or one on your exchange alone. You can record a decision on any level of an armed plan, flagged or not.',
      ],
    },
    {
      title: 'Can I change an armed level or a saved decision?',
      paragraphs: [
        'No, so that the record stays honest. To set other levels, start a new cycle. Holdings can be changed at any time.',
      ],
    },
    {
      title: 'Can a level be a stop-loss?',
      paragraphs: [
        'No. A sell level below the price counts as already reached, and so does a buy level above it. The Arm confirmation marks such levels.',
      ],
    },
    {
      title: 'Why does a number have two readings?',
      paragraphs: [
        '85,000 is eighty-five thousand in some countries and eighty-five in others. The app asks which you mean. Typing 85000 avoids the question.',
      ],
    },
  ],
}
