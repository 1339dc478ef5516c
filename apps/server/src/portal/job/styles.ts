export const jobStyles = `
.job > section { margin-top: 0; }
.job .chip { flex: none; }
.job .pdf { padding: 11px 0 11px 16px; margin: -11px 0; color: var(--brand-text); font-weight: 700; }
.pay { padding-top: 12px; border-top: 1px solid var(--border); }
.prompt { align-items: center; flex-wrap: wrap; }
.tabs:has(a:nth-child(5)) { max-width: 40rem; }
@media (max-width: 34rem) { .tabs:has(a:nth-child(5)) a { flex-basis: 30%; } }
.documents a { display: grid; padding: 10px 0; border-top: 1px solid var(--border); color: var(--brand-text); text-decoration: none; overflow-wrap: anywhere; }
.documents a:active { opacity: .75; }
.documents li:last-child a { padding-bottom: 2px; }
.timeline, .change-lines, .documents { list-style: none; margin: 0; padding: 0; }
.timeline li { position: relative; display: grid; margin-left: 5px; padding: 0 0 16px 20px; border-left: 2px solid var(--border); }
.timeline li:last-child { padding-bottom: 0; border-color: transparent; }
.timeline li::before { content: ''; position: absolute; top: 0; left: -7px; width: 12px; height: 12px; border-radius: 50%; background: var(--brand); }
.timeline strong { margin-top: -6px; }
.change-lines li { padding: 10px 0; border-top: 1px solid var(--border); }
.change-lines li:last-child { border-bottom: 1px solid var(--border); }
.decide summary { padding: 11px 0; color: var(--muted); cursor: pointer; }
.stars { display: flex; min-width: 0; margin: 0; padding: 0; border: 0; }
.stars legend { padding: 0; }
.stars label { position: relative; width: 48px; font-size: 36px; line-height: 52px; text-align: center; color: var(--muted); }
.stars input { position: absolute; inset: 0; width: 100%; height: 100%; margin: 0; opacity: 0; cursor: pointer; }
.stars span::before { content: '☆'; }
.stars :checked + span::before { content: '★'; color: var(--warning); }
.stars label:has(~ label :checked) span::before { content: '★'; color: var(--warning); }
.stars :focus-visible + span { outline: 2px solid var(--brand); }
.card-form { width: 100%; height: 220px; border: 0; }
`;
