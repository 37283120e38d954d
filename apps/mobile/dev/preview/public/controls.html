<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Preview controls</title>
    <base target="_top" />
    <style>
      :root {
        color-scheme: light dark;
        font: 14px/1.4 system-ui;
      }
      form,
      label {
        display: grid;
        gap: 4px;
      }
      form {
        gap: 16px;
      }
      h1,
      p {
        margin: 0;
      }
      input,
      textarea,
      button {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form action="/">
      <h1>Platesift preview</h1>
      <p>
        The camera, microphone, location, map and store are simulated. Choose a photo from the
        library to try a real label.
      </p>
      <p>
        Sign in as <a href="/?account=demo@platesift.test">the demo account</a> or
        <a href="/?account=new@platesift.test">a new account</a>.
      </p>
      <label
        >Label in view
        <textarea name="label" rows="4" placeholder="Ingredients: rice, sugar, salt."></textarea>
      </label>
      <label
        >Barcode in view <input name="barcode" inputmode="numeric" placeholder="5012345678900"
      /></label>
      <label>Spoken words <input name="transcript" placeholder="Two eggs on toast" /></label>
      <label>Position <input name="location" placeholder="51.51,-0.13" /></label>
      <label
        >Denied permissions <input name="denied" placeholder="camera,microphone,location"
      /></label>
      <button>Apply</button>
    </form>
  </body>
</html>
