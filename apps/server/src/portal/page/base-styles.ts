// The app's look, for the frame and for the parts that any tab may use.
export const baseStyles = `
:root{color-scheme:light dark;--page:#f8fafc;--card:#fff;--fill:#f1f5f9;--border:#e2e8f0;--edge:#64748b;
--text:#0f172a;--muted:#475569;--brand:#047857;--on-brand:#fff;--brand-text:#047857;--brand-wash:#ecfdf5;
--danger:#b91c1c;--danger-wash:#fee2e2;--warning:#92400e;--warning-wash:#fef3c7;--info:#1d4ed8;--info-wash:#dbeafe;
--hero:linear-gradient(135deg,#047857,#064e3b);--width:66rem}
@media(prefers-color-scheme:dark){:root{--page:#000;--card:#0c0c0c;--fill:#18181b;--border:#27272a;--edge:#a1a1aa;
--text:#fff;--muted:#a1a1aa;--brand:#10b981;--on-brand:#0f172a;--brand-text:#34d399;--brand-wash:#02231b;
--danger:#fca5a5;--danger-wash:#450a0a;--warning:#fbbf24;--warning-wash:#2e1a04;--info:#93c5fd;--info-wash:#172554;
--hero:linear-gradient(135deg,#000,#064e3b)}}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;scroll-padding-bottom:7rem}
body{background:var(--page);color:var(--text);font:.9375rem/1.4 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif;
overflow-wrap:anywhere;padding-bottom:16px}
body:has(.bar){padding-bottom:8rem}
body:has(dialog[open]){overflow:hidden}
[hidden]{display:none!important}
ul,ol{padding:0;list-style:none}
a{color:var(--brand-text)}
:focus-visible{outline:2px solid var(--brand-text);outline-offset:2px}
h1{font-size:1.5rem;line-height:1.2;font-weight:800;letter-spacing:-.01em}
h2{font-size:1rem}
h3{font-size:.875rem}
section{margin-top:20px}
.stack>section{margin-top:0}
section>h2{margin-bottom:10px}
main,footer.card,.hero>div,.bar>div{width:calc(100% - 32px);max-width:var(--width);margin-inline:auto}
footer.card{margin-top:24px;flex-wrap:wrap;align-items:center}
.hero{padding:16px 0 20px;border-radius:0 0 24px 24px;background:#064e3b;background-image:var(--hero);color:#fff}
.hero h1{margin:12px 0 6px}
.hero p{font-size:.875rem;color:#d1fae5}
.hero .company{flex-wrap:nowrap;font-size:.9375rem;font-weight:700;color:#fff}
.company img{flex:none;width:auto;max-width:9rem;height:2.5rem;padding:4px;border-radius:10px;background:#fff;object-fit:contain}
.initial{flex:none;display:grid;place-items:center;width:2rem;height:2rem;border-radius:10px;background:#fff;color:#047857}
.card{padding:16px;border:1px solid var(--border);border-radius:16px;background:var(--card)}
.stack{display:flex;flex-direction:column;gap:12px}
.row{display:flex;flex-wrap:wrap;align-items:center;gap:10px}
.spread{display:flex;justify-content:space-between;align-items:baseline;gap:12px}
.words{display:flex;flex-direction:column;gap:2px;min-width:0}
.muted{color:var(--muted);font-size:.875rem;font-weight:400}
.brand{color:var(--brand-text)}
.prose{white-space:pre-line}
.amount{flex:none;font-weight:700;font-variant-numeric:tabular-nums}
.button{display:inline-flex;align-items:center;justify-content:center;min-height:3rem;padding:8px 18px;
border:1px solid var(--border);border-radius:12px;background:var(--card);color:var(--text);font:inherit;font-weight:700;
text-align:center;text-decoration:none;overflow-wrap:normal;cursor:pointer}
.button.primary{border-color:var(--brand);background:var(--brand);color:var(--on-brand)}
.button.danger{border-color:#dc2626;background:#dc2626;color:#fff}
.button.plain{border-color:transparent;background:none;color:var(--muted)}
.button.wide{width:100%;min-height:3.25rem}
.button:disabled{opacity:.6;cursor:progress}
.button:active,.round:active,.photo:active,.tabs a:active{opacity:.75}
.round{flex:none;width:44px;height:44px;border:0;border-radius:50%;background:var(--fill);color:var(--text);font:24px/1 system-ui;cursor:pointer}
.field{display:flex;flex-direction:column;gap:6px}
.field>span{font-size:.8125rem;font-weight:600;color:var(--muted)}
.field>input,.field>textarea,.field>select{width:100%;min-height:3rem;padding:10px 14px;border:1px solid var(--edge);
border-radius:12px;background:var(--fill);color:inherit;font:inherit;font-size:1rem;resize:vertical}
.field>[aria-invalid=true]{border-color:var(--danger)}
.tick{display:flex;align-items:center;gap:12px;min-height:44px;font-size:.875rem;cursor:pointer}
input[type=checkbox],input[type=radio]{flex:none;width:1.375rem;height:1.375rem;accent-color:var(--brand);cursor:pointer}
.problem{margin-top:4px;color:var(--danger);font-size:.875rem;font-weight:600}
.problem:empty{display:none}
.chip{display:inline-block;padding:2px 9px;border-radius:10px;background:var(--fill);font-size:.75rem;font-weight:700;
vertical-align:1px;overflow-wrap:normal}
.chip.solid{background:var(--brand);color:var(--on-brand)}
.banner{padding:12px 16px;border-radius:12px;background:var(--fill)}
main>.banner{margin-top:16px}
.green{background:var(--brand-wash);color:var(--brand-text)}
.amber{background:var(--warning-wash);color:var(--warning)}
.red{background:var(--danger-wash);color:var(--danger)}
.blue{background:var(--info-wash);color:var(--info)}
.facts>div{display:flex;justify-content:space-between;align-items:baseline;gap:12px;padding:3px 0}
.facts dt{color:var(--muted)}
.facts dd{flex:none;max-width:70%;font-variant-numeric:tabular-nums}
.facts>div+.total{margin-top:8px;padding-top:10px;border-top:1px solid var(--border)}
.facts .total dt{color:var(--text);font-weight:700}
.facts .total dd{color:var(--brand-text);font-size:1.25rem;font-weight:800}
summary{padding:12px 0;min-height:44px;color:var(--brand-text);font-weight:700;cursor:pointer}
.tabs{display:flex;flex-wrap:wrap;max-width:30rem;margin:16px 0;padding:3px;border:1px solid var(--border);border-radius:16px;background:var(--card)}
.tabs a{flex:auto;display:flex;align-items:center;justify-content:center;gap:4px;min-height:44px;padding:0 5px;border-radius:12px;
color:var(--muted);font-size:.8125rem;font-weight:700;text-decoration:none}
.tabs [aria-current]{background:var(--brand);color:var(--on-brand)}
.badge{min-width:1.25rem;border-radius:1rem;background:#dc2626;color:#fff;font-size:.75rem;line-height:1.25rem;text-align:center}
.gallery{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(8rem,100%),1fr));gap:10px}
.gallery.small{grid-template-columns:repeat(auto-fill,minmax(min(6rem,100%),1fr));gap:8px;margin-top:6px}
.gallery figcaption{margin-top:4px;color:var(--muted);font-size:.8125rem}
.photo{display:block;aspect-ratio:4/3;overflow:hidden;border-radius:12px;background:var(--fill);cursor:zoom-in}
.picture{position:relative;display:block;width:100%;height:100%}
.picture img,.marks svg{position:absolute;inset:0;width:100%;height:100%;object-fit:cover}
.picture.whole img{object-fit:contain}
dialog::backdrop{background:#0f172a99}
.sheet{width:100%;max-width:34rem;max-height:94dvh;margin:auto auto 0;padding:12px 16px max(16px,env(safe-area-inset-bottom));
border:1px solid var(--border);border-radius:28px 28px 0 0;background:var(--card);color:inherit;overscroll-behavior:contain}
.sheet>.spread{align-items:center;margin-bottom:8px}
.sheet h2{font-size:1.125rem}
.viewer{width:100%;max-width:none;height:100%;max-height:none;padding:12px;border:0;background:#000;color:#fff}
.viewer[open]{display:grid;grid-template-rows:auto 1fr auto;gap:12px}
.viewer .spread{align-items:center;text-align:center}
.viewer .round{background:#27272a;color:#fff}
.viewer .picture img{object-fit:contain}
@media(min-width:48rem){
h1{font-size:2rem}
.hero{padding:28px 0 32px}
.gallery{grid-template-columns:repeat(auto-fill,minmax(11rem,1fr))}
.sheet{margin:auto;padding:16px 24px 24px;border-radius:20px}}
`;
