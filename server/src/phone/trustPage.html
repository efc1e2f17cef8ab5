<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}}</title>
    <style>
      html {
        color-scheme: light dark;
        --primary: light-dark(#7c3aed, #c084fc);
        --card: light-dark(#ffffff, #172033);
        background: light-dark(#f8fafc, #0f172a);
        color: light-dark(#0f172a, #e2e8f0);
        font:
          16px/1.45 system-ui,
          sans-serif;
      }
      main {
        max-width: 480px;
        margin: 32px auto;
        padding: 0 8px;
      }
      h1 {
        font-size: 24px;
        font-weight: 600;
      }
      a {
        display: block;
        margin: 16px 0;
        padding: 12px;
        color: var(--primary);
        font-weight: 500;
        text-align: center;
      }
      .button {
        border-radius: 24px;
        background: var(--primary, #7c3aed);
        color: var(--card, #ffffff);
        text-decoration: none;
      }
      details,
      code {
        display: block;
        margin: 8px 0;
        border: 1px solid light-dark(#e2e8f0, #2a364a);
        border-radius: 16px;
        background: var(--card);
      }
      summary,
      code {
        padding: 12px 16px;
        font-weight: 600;
      }
      code {
        text-align: center;
        white-space: pre;
      }
      ol {
        margin: 0;
        padding: 0 16px 8px 36px;
      }
      li {
        margin-bottom: 8px;
      }
    </style>
  </head>
  <body>
    <main data-name="{{name}}" data-address="{{address}}" aria-live="polite">
      <section id="before">
        <h1>{{title}}</h1>
        <p>{{purpose}}</p>
        <a class="button" href="/trust/right-click.crt">{{download}}</a>
        {{steps}}
        <p>{{fingerprint}}</p>
        <code>{{digits}}</code>
        <p>{{waiting}}</p>
      </section>
      <section id="after" hidden>
        <h1>{{trusted}}</h1>
        <p id="origin"></p>
        <a id="web" class="button">{{open}}</a>
        <a id="native">{{openNative}}</a>
      </section>
    </main>
    <script type="module" nonce="{{nonce}}">
      const find = (selector) => document.querySelector(selector);
      const { name, address } = find("main").dataset;
      const at = (scheme, host) => `${scheme}://${host}:${location.port || 80}`;
      const answers = (origin) =>
        fetch(`${origin}/trust/ping`, { signal: AbortSignal.timeout(4000) })
          .then(({ ok }) => ok)
          .catch(() => false);

      // The app's files belong to its origin, and a name outlasts an address.
      let origin;
      for (;;) {
        origin = at(
          "https",
          (await answers(at("http", name))) ? name : address,
        );
        if (await answers(origin)) break;
        await new Promise((resolve) => setTimeout(resolve, 1000));
      }

      // The token is in the fragment, which a browser never sends.
      const [, query] = location.hash.split("?");
      find("#origin").textContent = origin;
      find("#web").href = `${origin}/${location.hash}`;
      find("#native").href = `rightclick://pair?address=${origin}&${query}`;
      find("#before").hidden = true;
      find("#after").hidden = false;
    </script>
  </body>
</html>
