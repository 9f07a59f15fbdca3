/** @typedef {{ title: string, paragraphs: string[] }} Topic */

/** @type {Record<string, Topic[]>} */
export const HELP_TOPICS = {
  'How it works': [
    {
      title: 'Plans',
      paragraphs: [
        'A plan holds up to 20 levels for one asset. A Buy or a Stop is reached when the price falls to it, and a Sell or a Breakout when the price rises to it. You can plan a purchase while you hold nothing.',
        'Type a level as a price, or as a distance in % from the live price. Its amount is optional, and the arrows in that field switch it between coins and money. Copy plan starts from another asset’s levels, at the same distances and with its amounts in money.',
        'With Wait for entry on, Sells and Stops are watched only once a Buy or a Breakout is reached, or you record it as Followed or Missed. From then on they stay watched, whatever you answer.',
        'Save plan keeps it as a Draft. You can change a Draft, and it is not watched.',
        'New cycle opens the same levels as a new Draft. Move with price puts each as far from today’s price as it was from the price at arming. Keep prices leaves them where they are, without the Followed levels of an unfinished cycle. Wait for entry comes along only if you hold nothing, and never from an unfinished cycle whose wait has ended.',
      ],
    },
    {
      title: 'Arming',
      paragraphs: [
        'Arming locks the levels for this cycle and starts watching them. A level shows Needs attention once a live price reaches it, and keeps that if the price moves back.',
        'When you come back to the app, it reads CoinGecko’s history for the time that you were away. A level that was reached in that time shows Reached while away. The Dashboard says how far that check has come. Without a key it reads about four coins a minute, those nearest to a level first. A free CoinGecko key makes it immediate.',
        '“Came within 0.2%” means that the price nearly reached a level. A brief move can fall between two prices, so an order there may have filled.',
        'The app never marks a level as missed. Only you do, with Record decision.',
      ],
    },
    {
      title: 'Feed status',
      paragraphs: [
        'Live: every price is less than five minutes old. They are fetched once a minute. “Live · 9 of 10” means that one asset has no price at all.',
        'Warming up: the app has just opened and is waiting for its first prices.',
        'Stale: at least one price is too old, and flags nothing. The other assets are still watched.',
        'Retrying: the last request failed, and no live price flags a level until one succeeds. Tap the status for the reason and the next try.',
        'Offline: there is no connection. The last price shows with its age, and flags nothing.',
        'No prices: the source has a price for none of your assets.',
      ],
    },
    {
      title: 'Discipline',
      paragraphs: [
        'Followed means that you did what the level said. Missed means that you did not, which includes selling in a panic before your stop and chasing a price that never came. You can add a reason. It changes no score.',
        'Did not apply is for a level that the price never came to, or that another trade made unnecessary. It counts in no score. Finish cycle gives it to every level that is still pending.',
        'A cycle completes when every level has a decision. Its score is the share of Followed among Followed and Missed. The ring counts completed cycles only. Review also counts open and replaced ones, each decision in the month when its level was reached.',
        'The score measures how closely you kept to your own rules. It does not measure profit, investment quality or future results.',
      ],
    },
    {
      title: 'Saved data',
      paragraphs: [
        'Holdings, plans and decisions are kept on this device, with no account. Removing an asset deletes all of them for that asset.',
        'Back up journal, under Export, makes one file with all of it and no API key. Restore backup shows how that file differs from your journal, and lets you choose for each asset.',
        'The phone app keeps a second copy in its private folder. In a browser, clearing this site’s data deletes the journal. Safari can do that after seven days unused, unless the app is on your home screen.',
        'Your device’s own backups can hold the journal and your API keys. The app has no control over those, or over files that you export.',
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
        'A Draft is not watched, and nor is an exit that is waiting for its entry. A price that is too old flags nothing.',
        'The app sees one price a minute while it is open. For time away it has one every five minutes for the last day, and one an hour before that, for up to a year. With Alpha Vantage, time away is not checked.',
        'So it can miss a move between two prices, or one on your exchange alone. You can record a decision on any level of an armed plan, flagged or not.',
      ],
    },
    {
      title: 'Can I change an armed level or a saved decision?',
      paragraphs: [
        'To change a level, start a new cycle and choose Keep prices. The replaced cycle’s levels can still be answered in History. Correct changes any decision, and Take back undoes one in the current cycle or a replaced one. Your earlier answer stays visible.',
      ],
    },
    {
      title: 'When do my holdings change?',
      paragraphs: [
        'They are what you last typed on the asset’s screen, plus your trades since. With Update holdings on, a decision adds its amount and takes away the one that it replaces. Turn it off for a trade that your holdings already include.',
        'You can record trades in any order. While sales exceed your holdings, they show as 0 and the screen says by how much.',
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
