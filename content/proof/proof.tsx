import { Fragment, type ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp, { type Sharp } from 'sharp';
import { disclosureOf } from '../../src/catalogue/disclosure';
import type { Block, Chapter, Season, Span } from '../../src/catalogue/schema';
import type { PictureFiles } from '../compiler/season';

const STYLE = `
body { max-width: 1240px; margin: auto; padding: 24px; background: #fcf8ee; color: #1e2a3d; font: 18px/1.55 Georgia, serif }
article { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 36px; padding: 36px 0;
  border-top: 1px solid #d5c8ae; break-after: page }
figure { margin: 0 } img { width: 100% } h3 { margin: 0 } small, figcaption { color: #5e574b; font-size: 14px }
.detail { display: inline-block; width: 30%; margin-right: 3%; vertical-align: top }
blockquote { white-space: pre-line; font-style: italic } .sign-off { text-align: right; font-style: italic }`;

function Line({ spans }: { readonly spans: readonly Span[] }) {
  return spans.map(({ text, emphasis, strong, detail }, i) => {
    let words: ReactNode = text;
    if (emphasis) words = <em>{words}</em>;
    if (strong) words = <strong>{words}</strong>;
    return detail ? <mark key={i}>{words}</mark> : <Fragment key={i}>{words}</Fragment>;
  });
}

const each = (Tag: 'p' | 'li', lines: readonly (readonly Span[])[]) =>
  lines.map((line, i) => (
    <Tag key={i}>
      <Line spans={line} />
    </Tag>
  ));

function ProofBlock({ block }: { readonly block: Block }) {
  switch (block.kind) {
    case 'paragraph':
      return each('p', [block.line]);
    case 'verse':
      return <blockquote>{each('p', block.stanzas)}</blockquote>;
    case 'list':
      return block.start === null ? (
        <ul>{each('li', block.items)}</ul>
      ) : (
        <ol start={block.start}>{each('li', block.items)}</ol>
      );
    case 'pause':
      return <hr />;
  }
}

const embedded = async (image: Sharp) =>
  `data:image/webp;base64,${(await image.webp({ quality: 70, effort: 1 }).toBuffer()).toString('base64')}`;

async function chapterProof(chapter: Chapter, files: readonly PictureFiles[]) {
  const pictureOf = (id: string) => sharp(files.find(({ chapterId }) => chapterId === id)?.picture);
  const { greeting, body, signOff, postscript } = chapter.letter;
  const details = postscript.flat().map(async ({ text, detail }, i) => {
    if (!detail) return null;
    const { x: left, y: top, width, height } = detail.rectangle;
    return (
      <figure key={i} className="detail">
        <img
          alt=""
          src={await embedded(pictureOf(detail.chapterId).extract({ left, top, width, height }).resize(240))}
        />
        <figcaption>{text}</figcaption>
      </figure>
    );
  });
  return (
    <article key={chapter.id}>
      <div>
        <figure>
          <img alt="" src={await embedded(pictureOf(chapter.id).resize(1024))} />
          <figcaption>For screen readers: {chapter.pictureDescription}</figcaption>
        </figure>
        {await Promise.all(details)}
      </div>
      <div>
        <h3>
          {chapter.index}. {chapter.title}
        </h3>
        <small>{chapter.dateline}</small>
        {greeting && each('p', [greeting])}
        {body.map((block, i) => (
          <ProofBlock key={i} block={block} />
        ))}
        <div className="sign-off">{each('p', [signOff])}</div>
        {each('p', postscript)}
        <small>Recap: {chapter.recap}</small>
      </div>
    </article>
  );
}

/** One self-contained page with every word and picture of a season that a player can see. */
export async function proofOf(season: Season, files: readonly PictureFiles[]): Promise<string> {
  const chapters = await Promise.all(season.chapters.map((chapter) => chapterProof(chapter, files)));
  const page = (
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>{season.title}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>
          {season.name}: {season.title}
        </h1>
        <p>{season.premise}</p>
        <small>{disclosureOf(season)}</small>
        <ol>
          {season.acts.map(({ id, title }) => (
            <li key={id}>
              <a href={`#${id}`}>{title}</a>
            </li>
          ))}
        </ol>
        {season.acts.map(({ id, number, title, month, question }) => (
          <section key={id} id={id}>
            <h2>
              Act {number}, {month}: {title}
            </h2>
            <p>{question}</p>
            {chapters.filter((_, i) => season.chapters[i]?.actId === id)}
          </section>
        ))}
        <h2>Who is who</h2>
        {season.cast.map(({ name, introduction }) => (
          <p key={name}>
            <strong>{name}.</strong> {introduction}
          </p>
        ))}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
