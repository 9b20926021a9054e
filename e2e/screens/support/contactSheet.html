<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Bavn screens</title>
    <style>
      body {
        margin: 0;
        background: #cbd5e1;
        font: 14px system-ui;
      }
      form,
      main {
        display: flex;
        flex-wrap: wrap;
        gap: 24px;
        padding: 16px;
      }
      form {
        position: sticky;
        top: 0;
        background: #f8fafc;
      }
      figure {
        margin: 0;
      }
      img {
        margin-top: 8px;
        border-radius: 16px;
        zoom: 0.7;
      }
    </style>
  </head>
  <body>
    <form>
      <label>Scene <input name="scene" placeholder="alarm" /></label>
      <label>Variant <input name="variant" placeholder="320-large" /></label>
    </form>
    <main><!-- figures --></main>
    <script>
      const form = document.querySelector('form');
      form.addEventListener('input', () => {
        for (const figure of document.querySelectorAll('figure')) {
          figure.hidden = [...form.elements].some(
            ({ name, value }) =>
              !figure.dataset[name].includes(value.trim().toLowerCase()),
          );
        }
      });
    </script>
  </body>
</html>
