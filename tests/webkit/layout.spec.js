import { expect } from '@playwright/test'
import { serveBuild } from '../support/servers.js'
import { test } from './fixtures.js'
import { tour } from './tour.js'

/** Runs in the page. Names what scrolls sideways, but for fields and the introduction's slides. */
function sidewaysScrollers() {
  const elements = [...document.querySelectorAll('*')]
  const inner = elements.flatMap((one) => [...(one.shadowRoot?.querySelectorAll('*') ?? [])])
  const canScroll = (one) =>
    one === document.scrollingElement || /auto|scroll/.test(getComputedStyle(one).overflowX)
  return [...elements, ...inner]
    .filter((one) => canScroll(one) && !one.matches('.track') && one.scrollWidth > one.clientWidth)
    .map((one) => `${one.localName}.${one.className} by ${one.scrollWidth - one.clientWidth} px`)
}

/** Runs in the page. Gives the heights of the picture's labels, lines and caption. */
function measurePicture() {
  const boxes = (css) =>
    [...document.querySelectorAll(`figure ${css}`)].map((one) => one.getBoundingClientRect())
  const middle = ({ top, bottom }) => (top + bottom) / 2
  return {
    labels: boxes('.margin span').map(middle),
    lines: boxes('line').map(middle),
    caption: boxes('figcaption')[0].top,
  }
}

/** Runs in the page. Counts the lines of the note, and the pixels of it that are out of sight. */
function measureNote() {
  const { value, scrollHeight, clientHeight } = document.querySelector('textarea')
  return { lines: value.split('\n').length, hidden: scrollHeight - clientHeight }
}

test('the screens and sheets hold their layout in WebKit', async ({ webKit, standIn }) => {
  const { url, close } = await serveBuild('dist')
  const backupFile = test.info().outputPath('backup.json')

  async function expectLabelsOnLines(name) {
    const { labels, lines, caption } = await webKit.run(measurePicture)
    expect(lines, name).toHaveLength(3)
    expect.soft(labels, name).toEqual(lines.map((height) => expect.closeTo(height, 0)))
    expect.soft(Math.max(...lines), name).toBeLessThan(caption)
  }
  const expectWholeNote = async (name) =>
    expect.soft(await webKit.run(measureNote), name).toEqual({ lines: 4, hidden: 0 })
  const checks = {
    'Asset Detail': expectLabelsOnLines,
    'Record decision': expectWholeNote,
    'View plan': expectWholeNote,
  }

  const visited = []
  await tour({ browser: webKit, standIn, url, backupFile }, async (name) => {
    visited.push(name)
    expect.soft(await webKit.run(sidewaysScrollers), name).toEqual([])
    await checks[name]?.(name)
  })
  expect(visited).toEqual(expect.arrayContaining(Object.keys(checks)))
  close()
})
