<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Oddtrack dev controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="script.js"></script>
  </head>
  <body>
    <header>
      <h1>Dev controls</h1>
      <a href="/" target="_blank">Open the app</a>
    </header>
    <main>
      <section>
        <h2>Start a scenario</h2>
        <p id="scenarios-note">The aircraft comes into coverage now. The detector does the rest.</p>
        <div id="scenarios"></div>
      </section>
      <section>
        <h2>Move the clock on</h2>
        <p>It is <time id="now"></time>. Up to 90 minutes are flown tick by tick; a longer move jumps.</p>
        <div id="clock"></div>
      </section>
      <section>
        <h2>The next purchase</h2>
        <p>The fake store grants every purchase unless it is told otherwise.</p>
        <div id="purchase"></div>
      </section>
      <section>
        <h2>End Pro</h2>
        <p>Ends every running subscription. Alerts stop at once.</p>
        <div id="pro"></div>
      </section>
    </main>
    <output id="status"></output>
  </body>
</html>
