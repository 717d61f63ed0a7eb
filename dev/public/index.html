<!doctype html>
<!--
  Expo serves this page for every path, and inserts the phone entry before a closing body tag.
  The page has no such tag, because the phone entry does not bundle for the web.
-->
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Shopstroll preview</title>
<link rel="icon" href="data:," />
<style>
  html,
  body,
  #root {
    height: 100%;
    margin: 0;
    overflow: hidden;
  }

  #root {
    display: flex;
  }

  /* Text and icons get React Native's flex defaults, which react-native-web gives only to views. */
  :where(#root) :where([dir='auto'], svg) {
    min-width: 0;
    flex-shrink: 0;
  }

  /* A phone draws no focus ring. */
  * {
    outline: none;
  }

  /* react-native-safe-area-context reads the insets from this element's padding. */
  div[style*='safe-area-inset-top'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }

  /* The status bar's clock and the home indicator, which show content that strays under them. */
  body::before,
  body::after {
    position: fixed;
    z-index: 10000;
    mix-blend-mode: difference;
    pointer-events: none;
  }

  body::before {
    content: '9:41';
    top: 16px;
    left: 36px;
    color: white;
    font: 600 15px system-ui;
  }

  body::after {
    content: '';
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: white;
  }
</style>
<div id="root"></div>
<script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false" defer></script>
