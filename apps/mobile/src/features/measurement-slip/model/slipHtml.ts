import { brandMark } from "@cubeslip/design-tokens";
import Mustache from "mustache";
import type { SlipContent } from "./slipContent";
import { SLIP_STYLE } from "./slipStyle";

// Mustache escapes all that stands in double braces. Triple braces never hold a person's text.
const TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Measurement slip</title><style>{{{style}}}</style></head>
<body>
{{#slips}}
<section><article>
  <header>
    <div class="title">
      <p class="brand">
        <svg viewBox="{{mark.viewBox}}" fill-rule="evenodd">
          {{#mark.shapes}}<path d="{{path}}" fill="{{fill}}"/>{{/mark.shapes}}
        </svg>
        <b>Cubeslip</b> Measurement slip{{#place}} · {{place}}{{/place}}
      </p>
      <small>Reference / PRO</small>
      <h1>{{reference}}{{^reference}}No reference{{/reference}}</h1>
      <p class="warning">{{warning}}</p>
    </div>
    <p class="class">{{classLabel}} <b>{{freightClass}}</b> {{density}}</p>
  </header>
  <div class="evidence {{#photoBase64}}with-photo{{/photoBase64}}">
    {{#photoBase64}}
    <figure>
      <img alt="Snapshot" src="data:image/jpeg;base64,{{{photoBase64}}}">
      {{#box}}
      <svg viewBox="{{viewBox}}">
        <path class="faces" d="{{faces}}"/>
        <path class="behind" d="{{hiddenEdges}}"/>
        <path class="halo" d="{{visibleEdges}}"/>
        <path class="edges" d="{{visibleEdges}}"/>
      </svg>
      {{/box}}
    </figure>
    {{/photoBase64}}
    <div class="facts">
      <table>
        {{#facts}}<tr><th>{{label}}</th><td>{{value}}</td></tr>{{/facts}}
        {{#whyNoPhoto}}<tr><th>Photo</th><td>{{whyNoPhoto}}</td></tr>{{/whyNoPhoto}}
      </table>
    </div>
  </div>
  <div>
    <h2>Calculation</h2>
    <table>
      {{#steps}}<tr><th>{{label}}</th><td>{{working}}</td><td>{{result}}</td></tr>{{/steps}}
      <tr><th colspan="2">Standard version</th><td>{{tableVersion}}</td></tr>
    </table>
  </div>
  {{#notes}}<div><h2>Notes</h2><p class="notes">{{notes}}</p></div>{{/notes}}
  <footer>
    <b>This is not a legal-for-trade measurement.</b>
    <small>The weight was typed in. {{#isScan}}A ± figure is the scan's estimate of its own error. {{/isScan}}{{commodityNote}}</small>
  </footer>
</article></section>
{{/slips}}
</body>
</html>`;

/** A self-contained document with one page for each slip. */
export function slipHtml(slips: SlipContent[]): string {
  const mark = { viewBox: brandMark.viewBox, shapes: [brandMark.tile, ...brandMark.faces] };
  return Mustache.render(TEMPLATE, { style: SLIP_STYLE, mark, slips });
}
