/** @typedef {{ title: string, paragraphs: string[] }} Topic */

/** @type {Record<string, Topic[]>} */
export const HELP_TOPICS = {
  'How it works': [
    {
      title: 'Plans',
      paragraphs: [
        'Add an asset, then write down the prices at which you will trade, up to 20. A Buy or a Stop is reached when the price falls to it, and a Sell or a Breakout when it rises to it. You can plan a purchase while you hold nothing.',
        'Type a level as a price, or as a distance in % from the live price. An amount is optional, and the arrows in its field switch between coins and money. Copy plan starts from another asset’s levels.',
        'Not in the trade yet? Turn on Wait for entry. Your Sells and Stops are then watched only once a Buy or Breakout is reached, Followed or Missed, or your holdings rise. You choose this again for each cycle.',
        'Save plan keeps a Draft, which you can change. It is not watched until you arm it.',
        'New cycle opens your levels as a new Draft. Move with price keeps each one’s distance from the market. Keep prices leaves them where they are, and can leave out those that you followed, but never a Stop.',
      ],
    },
    {
      title: 'Arming',
      paragraphs: [
        'Tap Arm to lock your levels and have them watched. When a live price reaches one, it shows Needs attention until you answer it. On any other screen, an amber line under the title tells you and leads there.',
        'When you come back to the app, it checks CoinGecko’s history. A level that was reached meanwhile shows Reached while away. That takes about a minute for four coins, or a moment with a free CoinGecko key.',
        '“Came within 0.2%” means that the price nearly reached a level. A brief move can fall between two prices, so see whether your order filled.',
        '“No Stop is watched” means that you hold coins or followed an entry, and your Stop cannot alert you: it is in a Draft, already has an answer, or is still waiting. Arm a Stop below the price or, if the coins are sold, correct your holdings.',
      ],
    },
    {
      title: 'Feed status',
      paragraphs: [
        'Live: every price is less than five minutes old. They are fetched once a minute. “Live · 9 of 10” means that one asset has no price at all.',
        'Warming up: the app has just opened and is waiting for its first prices.',
        'Stale: at least one price is too old, and flags nothing. The other assets are still watched.',
        'Retrying: the last request failed, and no live price flags a level until one succeeds. Tap the status for the reason and the next try.',
        'Offline: there is no connection. The last price shows with its age, and flags nothing. The app keeps trying.',
        'No prices: the source has a price for none of your assets.',
      ],
    },
    {
      title: 'Discipline',
      paragraphs: [
        'Tap Record decision and say what you did. For a routine fill, tap As planned and save. The app never marks a level as missed by itself.',
        'Answer reached levels in the order in which they were reached, since what you can sell depends on the trades before. The first has the large button, and the others lead to it.',
        'Followed means that you did what the level said. Missed means that you did not, as when you sell in a panic before your stop, or chase a price. You can add a reason, which changes no score.',
        'Did not apply is for a level that the price never came to, or that another trade made unnecessary. It counts in no score. Once every reached level has its answer, Finish cycle gives it to the rest.',
        'A cycle’s score is the share of Followed among Followed and Missed. The ring counts completed cycles. Review counts unfinished ones too, each decision in the month when its level was reached.',
        'The score measures how closely you kept to your own rules. It does not measure profit, investment quality or future results.',
      ],
    },
    {
      title: 'Reports',
      paragraphs: [
        'Tap Export on the Dashboard for a file of your decisions: CSV for a spreadsheet, or plain text for reading. Choose one asset or all, and the days.',
        'The range is the day on which you recorded a decision. So a level that was reached in March and answered in April is in April’s report, though Review counts it in March.',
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
        'No. Nothing runs while it is closed, and it sends no notifications. It checks that time when you come back, and can miss a brief crash. So a Stop here is no substitute for one on your exchange.',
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
        'To move a level, tap New cycle, choose Keep prices, change it and arm again. The old cycle’s levels can still be answered in History.',
        'To change a decision, tap Correct. Take back, in that sheet, makes the level undecided again, unless its cycle is completed and a new one has started. Your earlier answer stays visible.',
      ],
    },
    {
      title: 'When do my holdings change?',
      paragraphs: [
        'When you type them on the asset’s screen, and when you record a trade with an amount. The sheet shows the change beside Update holdings. Turn that off if your holdings already include the trade.',
        'If you later correct that trade or take it back, the app asks whether to change your holdings or keep them. Choose the figure that your exchange shows.',
        'While sales exceed your holdings, they show as 0 and the screen says by how much.',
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
