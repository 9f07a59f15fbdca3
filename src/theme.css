@import '@ionic/vue/css/core.css';
@import '@ionic/vue/css/structure.css';
@import '@ionic/vue/css/typography.css';

@font-face {
  font-family: 'Source Serif';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2');
}

/* Text is sized in rem and spacing in px, so that large text gets the room. */
:root {
  --paper: #fdfdff;
  --wash: #f0f2f9;
  --ink: #18213a;
  --faint-ink: #535d77;
  --rule: #d9deec;
  --edge: #7f89a3;
  --accent: #2743a6;
  --accent-wash: #e6ebfb;
  --on-accent: #ffffff;
  --amber: #734500;
  --amber-line: #d18a00;
  --amber-wash: #fdeec9;
  --fault: #a1213a;
  --serif: 'Source Serif', serif;
  --radius: 6px;
  /* Ionic sets its own inset to 0 on a sheet. */
  --status-bar: var(--ion-safe-area-top);
  --gutter: max(16px, (100vw - 640px) / 2, var(--ion-safe-area-left), var(--ion-safe-area-right));

  --ion-background-color: var(--paper);
  --ion-text-color: var(--ink);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-primary-shade: color-mix(in srgb, var(--accent) 80%, var(--ink));
  --ion-color-primary-tint: var(--ion-color-primary-shade);
}

@media (prefers-color-scheme: dark) {
  :root {
    --paper: #11151f;
    --wash: #1b2131;
    --ink: #e7eaf4;
    --faint-ink: #a3acc3;
    --rule: #2d364c;
    --edge: #707b98;
    --accent: #a9baff;
    --accent-wash: #222b4d;
    --on-accent: #10173a;
    --amber: #f6cd75;
    --amber-line: #f6cd75;
    --amber-wash: #3a2c0c;
    --fault: #ffa9b5;
  }
}

/* An id outranks Ionic's own rules, here and below. */
#page {
  container: app / size;
  display: flex;
  flex-direction: column;
  line-height: 1.4;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

#app {
  display: contents;
}

[hidden] {
  display: none !important;
}

h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1,
h2,
.figure {
  font-family: var(--serif);
  font-weight: 600;
}

/* A long figure shrinks to stay on one line, and a little more for what stands `--beside` it. */
.fitted {
  --alone: calc((100vw - 76px) / var(--length) / 0.56);
  --shared: calc((100vw - var(--beside, 76px)) / var(--length) / 0.56);
  font-size: clamp(11px, max(var(--shared), min(1.25rem, var(--alone))), var(--size));
  white-space: nowrap;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  font-size: 1rem;
}

h3,
b,
.strong {
  font-weight: 600;
}

button,
input,
select,
textarea {
  margin: 0;
  font: inherit;
  color: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

[tabindex='-1']:focus-visible {
  outline-offset: -2px;
}

/* A keyboard or a strong zoom can leave no room for fixed bars. They then scroll with the rest. */
@container app (height < max(260px, 12rem)) {
  #app :is(.ion-page, .sheet) {
    justify-content: start;
    overflow-y: auto;

    > * {
      flex: none;
    }
  }

  #app ion-content {
    height: auto;
    min-height: 100%;
    contain: none;
  }

  #app ion-content::part(scroll) {
    position: relative;
    overflow: visible;
  }
}

ion-content {
  --padding-top: 16px;
  --padding-bottom: 24px;
  --padding-start: var(--gutter);
  --padding-end: var(--gutter);
}

#app ion-button {
  --border-radius: var(--radius);
  --border-width: 1px;
  --box-shadow: none;
  --padding-top: 6px;
  --padding-bottom: 6px;
  --padding-start: 8px;
  --padding-end: 8px;
  min-height: 48px;
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

ion-button .icon {
  margin-inline-end: 6px;
}

ion-button.destructive {
  --ion-color-primary: var(--fault);
  --ion-color-primary-shade: var(--fault);
  --ion-color-primary-tint: var(--fault);
}

/* A sheet is as tall as its content, up to nearly the whole screen. */
#app ion-modal {
  --width: min(100%, 672px);
  --height: auto;
  --max-height: calc(100% - var(--status-bar) - 8px);
  --border-radius: 14px 14px 0 0;
  --backdrop-opacity: 0.5;
  --gutter: 16px;
  align-items: flex-end;
}

ion-modal::part(content) {
  display: flex;
  flex-direction: column;
  border-top: 1px solid var(--rule);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack.tight {
  gap: 4px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

/* Side by side while both fit. */
.pair {
  --room: 8rem;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;

  > * {
    flex: 1 1 9rem;
  }
}

.pair > .whole {
  order: 1;
  flex-basis: 100%;
}

.ruled > * {
  padding-block: 12px;
  border-top: 1px solid var(--rule);
}

/* A notebook page with its margin line. */
.leaf {
  --margin-line: var(--rule);
  padding: 12px 14px 14px 26px;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: linear-gradient(var(--margin-line) 0 0) 12px 0 / 2px 100% no-repeat;
  color: inherit;
  text-decoration: none;
}

.minor,
.small,
.fault {
  font-size: 0.875rem;
}

.fine {
  font-size: 0.8125rem;
}

.small,
.fine {
  color: var(--faint-ink);
}

.major {
  font-size: 1.125rem;
}

/* The start of a long note. */
.opening {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.fault {
  font-weight: 500;
  color: var(--fault);
}

.link {
  display: inline-flex;
  align-items: center;
  width: fit-content;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

/* A small button that fills in or changes a field. */
.offer {
  min-height: 44px;
  padding-inline: 12px;
  border-radius: var(--radius);
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 600;
}

/* A button that shows only an icon. */
.glyph {
  flex: none;
  justify-content: center;
  margin-inline-end: -10px;
  font-size: 20px;
  color: var(--faint-ink);
}

:is(button, a, summary):active {
  opacity: 0.6;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* Forced colours drop backgrounds, so what a background alone would show gets a system colour. */
@media (forced-colors: active) {
  [role='switch'],
  ol > li::before {
    --paper: Canvas;
    --rule: Canvas;
    --edge: CanvasText;
    --accent: Highlight;
    --on-accent: HighlightText;
    forced-color-adjust: none;
  }

  [role='switch'] {
    box-shadow: inset 0 0 0 1px CanvasText;
  }

  #app select {
    appearance: auto;
  }

  .chosen {
    outline: 2px solid Highlight;
    outline-offset: -3px;
  }

  .offer,
  .notice,
  .tag:is(.attention, .away),
  ion-button::part(native) {
    border: 1px solid;
  }
}
