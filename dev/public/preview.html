<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pinward preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone">
      <!-- The frame gives the app a phone-sized window, which Modal and Dimensions depend on. -->
      <iframe title="Pinward" src="/"></iframe>
      <div class="status-bar" aria-hidden="true">
        <span id="clock"></span><span class="battery"></span>
      </div>
      <div class="home-indicator"></div>
    </main>
    <!-- The script in the frame renders the panel here, so that both share the same fakes. -->
    <aside id="panel" aria-label="Device controls"><p>Bundling the app…</p></aside>
    <script>
      function updateClock() {
        document.getElementById('clock').textContent = new Date().toTimeString().slice(0, 5);
      }
      updateClock();
      setInterval(updateClock, 5000);
    </script>
  </body>
</html>
