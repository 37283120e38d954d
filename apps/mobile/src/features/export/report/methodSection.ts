import { html } from './html';

export const METHOD_SECTION = html`<section class="columns">
  <div>
    <h2>Method</h2>
    <ul>
      <li>
        A food counts as before a reaction if it was logged 0 to 48 hours before the onset. Foods
        are also grouped as gluten, food families and FODMAP groups.
      </li>
      <li>
        <b>Lift</b> is the share of reactions with the food before them, divided by the share of the
        whole period with the food in the previous 48 hours.
      </li>
      <li>
        A link needs a lift of at least 1.5 and at least 3 episodes. Reactions within 6 hours are
        one episode. It must also pass a binomial test (p ≤ 0.1), or precede every episode within 24
        hours.
      </li>
      <li>
        <b>Stronger evidence</b> also holds after allowing for the number of foods and symptoms
        compared (Benjamini–Hochberg, q = 0.1).
      </li>
      <li>
        <b>Usual delay</b> is the median time from the latest meal with the food to the start of an
        episode.
      </li>
    </ul>
  </div>
  <div>
    <h2>Limits</h2>
    <ul>
      <li>
        A link is an association, not a cause. A diary with no trigger at all typically shows a few
        weaker links.
      </li>
      <li>A food that is not listed has not been shown to be safe.</li>
      <li>
        Portions, stress, sleep, illness, medicines and the menstrual cycle are not taken into
        account.
      </li>
      <li>Foods eaten together cannot be separated. Wheat contains fructans as well as gluten.</li>
      <li>
        Ingredients and gluten risk are estimated from the words in the diary. Missed entries
        distort the comparison.
      </li>
      <li>The method has had no clinical review.</li>
    </ul>
  </div>
</section>`;
