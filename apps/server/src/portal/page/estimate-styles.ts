export const estimateStyles = `
.tile{flex:none;display:grid;place-items:center;width:40px;height:40px;overflow:hidden;border-radius:10px}
.tile>svg{width:56%;height:56%;fill:currentColor}
.options{display:grid;gap:10px}
.choice{padding:10px 14px 10px 10px;border:1px solid var(--border);border-radius:16px;background:var(--card);
transition:background .15s,box-shadow .15s}
.choice.chosen{border-color:var(--brand);background:var(--brand-wash);box-shadow:0 0 0 1px var(--brand)}
.option,.add-on>label{display:flex;align-items:center;gap:12px;min-height:44px;cursor:pointer}
.option:active,.add-on>label:active{opacity:.8}
.choice .words{flex:1}
.option .tile{width:76px;height:76px;border-radius:12px}
.option .name{font-size:1.0625rem;font-weight:700}
.option .price{color:var(--brand-text);font-size:1.0625rem;font-weight:800}
.option small{color:var(--muted);font-size:.75rem;font-weight:400;white-space:nowrap}
.blurb{display:-webkit-box;overflow:hidden;-webkit-box-orient:vertical;-webkit-line-clamp:2}
.add-on .gallery{margin:8px 0 2px 52px}
.comparison{margin-top:10px;padding:0;overflow:hidden}
.comparison summary{padding-inline:16px}
.comparison table{width:100%;table-layout:fixed;border-collapse:collapse;font-size:.875rem;text-align:center}
.comparison :is(th,td){padding:8px 4px;vertical-align:top}
.comparison thead span{display:block}
.comparison tbody th{padding:5px 16px;background:var(--fill);color:var(--muted);font-size:.8125rem;text-align:left}
.comparison .chosen{background:var(--brand-wash)}
.included{display:flex;flex-direction:column;gap:12px;padding-block:4px}
.included>:is(p,.gallery):first-child{margin-top:12px}
.included h3{margin:0 -16px;padding:7px 16px;background:var(--fill)}
.included>:first-child>h3{margin-top:-4px;border-radius:15px 15px 0 0}
.included>div:not(.gallery)+div{margin-top:-12px}
.line{display:flex;gap:12px;padding:12px 0}
.line+.line{border-top:1px solid var(--border)}
.line>.words{flex:1;justify-content:center}
.line .spread{flex-wrap:wrap;gap:0 12px}
.line .spread b{flex:1 1 6rem}
.payments li{padding:6px 0 6px 14px;border-left:3px solid var(--border)}
.payments li:first-child{border-color:var(--brand)}
.payments .words{gap:0}
.actions{margin-top:20px}
.bar{position:fixed;z-index:1;inset:auto 0 0;padding:10px 0 max(12px,env(safe-area-inset-bottom));
border-top:1px solid var(--border);background:var(--card)}
.bar .spread{flex-wrap:wrap;align-items:center;gap:6px 10px}
.bar .words{flex:999 1 7.5rem;gap:0}
.bar b{font-size:1.375rem;line-height:1.2;font-weight:800;font-variant-numeric:tabular-nums}
.bar .muted{font-size:.75rem}
.bar .button{flex-grow:1;padding-inline:14px}
.recap{padding:12px 16px;border-radius:16px;background:var(--fill)}
.recap summary{margin-bottom:-8px}
.recap details[open] summary{margin:0}
.pad{position:relative;height:150px;overflow:hidden;border:1px dashed #64748b;border-radius:12px;background:#fff;color:#0f172a}
.pad>:is(canvas,svg,img){display:block;width:100%;height:100%;object-fit:contain}
.pad canvas{cursor:crosshair}
.pad path{fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round;vector-effect:non-scaling-stroke}
.pad button{position:absolute;top:0;right:0;min-width:60px;height:44px;border:0;background:none;color:#475569;font:inherit;cursor:pointer}
.adopted{position:absolute;inset:0;display:grid;place-items:center;padding:12px;background:#fff;
font:italic 1.875rem/1.1 "Snell Roundhand","Segoe Script",Georgia,serif;text-align:center}
@media(max-width:22.5rem){.option .tile{width:56px;height:56px}}
@media(min-width:48rem){
.options{grid-auto-flow:column;grid-auto-columns:1fr;gap:16px}
.option{position:relative;flex-direction:column;align-items:stretch;padding:10px 10px 14px}
.option .tile{width:100%;height:10rem}
.option .words{padding:0 6px}
.option .name{padding-right:2rem;font-size:1.125rem}
.option .price{margin-top:auto;padding-top:8px;font-size:1.5rem}
.option input{position:absolute;top:calc(10rem + 24px);right:16px}
.blurb{-webkit-line-clamp:4}
.comparison{margin-top:16px}
.columns{display:grid;grid-template-columns:minmax(0,1fr) min(21.3rem,40%);column-gap:16px;align-items:start}
.aside{position:sticky;top:0;grid-area:1/2/3}
.bar .button{min-width:min(21.3rem,40%)}
.bar .muted{font-size:.875rem}}
@media print{.bar,.actions,.tabs{display:none}}
`;
