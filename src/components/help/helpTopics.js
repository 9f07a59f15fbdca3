/** @typedef {{ title: string, paragraphs: string[] }} Topic */

/** @type {Record<string, Topic[]>} */
export const HELP_TOPICS = {
  'How it works': [
    {
      title: 'Plans',
      paragraphs: [
        'A plan holds up to 20 levels for one asset, each with an optional amount and note. Buy and Stop are reached at or below their price, Sell and Breakout at or above it. You can plan a purchase while you hold nothing.',
        'Type a level as a price, or as a distance in % from a fresh price. Copy plan starts from another asset’s kinds and offsets.',
        'Save plan keeps it as a Draft. A Draft can be changed, and is not tracked.',
        'New cycle moves the levels around the current price, keeping each one’s % offset from the anchor price, which is the price when you set most of them. It opens them as a new Draft.',
      ],
    },
    {
      title: 'Arming',
      paragraphs: [
        'Arming locks the levels for this cycle and turns on tracking. A level shows Needs attention once a fresh price reaches it, and keeps that if the price moves back.',
        'When you return, the app reads CoinGecko’s history for the time it did not see. A level that one of those prices reached shows Reached while away. The asset’s screen says how far that check has come.',
        'The app never marks a level missed: only you do, with Record decision.',
      ],
    },
    {
      title: 'Feed status',
      paragraphs: [
        'Live: prices are fresh, which means less than five minutes old. They are fetched once a minute. “Live · 9 of 10” means that one asset has no price at all.',
        'Warming up: the app has just opened and is waiting for its first prices.',
        'Stale: at least one asset has no fresh price, so its levels are not checked.',
        'Retrying: the last request failed. Tap the chip for the reason and the next try.',
        'Offline: there is no connection. The last price shows with its age, and flags nothing.',
        'No prices: the source has a price for none of your assets.',
      ],
    },
    {
      title: 'Discipline',
      paragraphs: [
        'Each level gets Followed, Missed or Did not apply. Did not apply is for a level that the price never came to, or that another trade made moot, and counts in no score. Finish cycle gives it to every level that was not reached.',
        'A cycle completes when every level has a decision. Its score is Followed out of Followed and Missed. The ring and Review pool the completed cycles; a cycle replaced unfinished gets no credit.',
        'The score measures how closely you kept to your own rules. It does not measure profit, investment quality or future results.',
      ],
    },
    {
      title: 'Saved data',
      paragraphs: [
        'Holdings, plans and decisions stay on this device, with no account. Removing an asset deletes all of them for that asset.',
        'Back up journal, under Export, makes one file with all of it and no API key. Restore backup adds the assets that a journal lacks, and asks about those that it has.',
        'The phone app keeps a second copy in its private folder. In a browser, clearing this site’s data deletes the journal, and Safari can do that after seven days unused unless the app is on your home screen.',
        'Your device’s backups can hold the journal and your API keys. They and exported files are outside the app’s control.',
      ],
    },
  ],
  FAQs: [
    {
      title: 'Will I be alerted while the app is closed?',
      paragraphs: [
        'No. Nothing runs while it is closed, and it sends no notifications. It checks that time when you come back.',
      ],
    },
    {
      title: 'The price touched my level. Why was it not flagged?',
      paragraphs: [
        'A Draft is not tracked, and a stale, offline or retrying feed flags nothing.',
        'The app sees one price a minute while it is open. For time away it has one every five minutes for the last day, and one an hour for up to a year. With Alpha Vantage, time away is not checked.',
        'So it can miss a move between two prices, or one on your exchange alone. You can record a decision on any level of an armed plan, flagged or not.',
      ],
    },
    {
      title: 'Can I change an armed level or a saved decision?',
      paragraphs: [
        'To set other levels, start a new cycle. Correct changes a decision, in History too, and Take back undoes one in the current cycle. The earlier answer stays in sight, and your holdings do not change.',
      ],
    },
    {
      title: 'Can a level be a stop-loss?',
      paragraphs: [
        'Yes: a Stop is a sale at or below a price. Like every level it is a note to yourself, and places no order.',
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
