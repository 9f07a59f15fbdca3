import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { compileTemplate, parse } from 'vue/compiler-sfc'

const files = readdirSync('src', { recursive: true }).filter((file) => file.endsWith('.vue'))

// A browser that translates a page replaces its text nodes. Vue then still updates an element
// that holds only text, but not a text node that stands among other children.
test('every text that can change is alone in its element', () => {
  const mixed = files.filter((filename) => {
    const { template } = parse(readFileSync(`src/${filename}`, 'utf8')).descriptor
    const { code } = compileTemplate({ source: template.content, filename, id: filename })
    return /_createTextVNode\(.*_toDisplayString/.test(code)
  })
  expect(files.length).toBeGreaterThan(40)
  expect(mixed).toEqual([])
})
