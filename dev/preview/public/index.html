<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Saykeep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel">
      <header>
        <h1>Simulated phone</h1>
        <p>
          The app is real, but the phone around it is a stand-in. Your
          microphone is not used: hold the record button, and the app hears the
          phrase below or the next sample sentence.
        </p>
      </header>
      <div id="controls"><div id="sections"></div></div>
      <section id="log-section">
        <h2>Calls to the phone</h2>
        <ol id="log"></ol>
      </section>
    </aside>
    <script src="/dev/previewEntry.bundle?platform=web"></script>
  </body>
</html>
