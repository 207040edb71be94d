import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { launchBrowser } from '../../../test/launch-browser.ts';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { completeDraft, createContributor } from '../../test/contributor.ts';
import { saveProduct } from '../products/product-repository.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);
const password = 'correct horse battery';

let browser;
let page;
let baseUrl;
let contributor;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

beforeEach(async () => {
  baseUrl = await fixture.startServer({ config: { moderatorPassword: password } });
  contributor = createContributor(baseUrl);
  page = await browser.newPage();
  await page.goto(`${baseUrl}/moderation`);
  await signIn(password);
});

afterEach(() => page.close());

async function signIn(candidate) {
  await page.getByLabel('Contraseña').fill(candidate);
  await clickButton('Entrar');
}

/** Clicks and waits for the page that follows. */
async function navigateBy(role, name) {
  await Promise.all([page.waitForEvent('load'), page.getByRole(role, { name }).click()]);
}

const clickButton = (name) => navigateBy('button', name);
const clickLink = (name) => navigateBy('link', name);
const getMainText = () => page.getByRole('main').innerText();
const getProduct = async () => (await contributor.getProduct(barcode)).body;

async function openContribution(draft = completeDraft, queueName = 'Productos') {
  await contributor.contribute(barcode, draft);
  await clickLink(queueName);
  await clickLink(barcode);
}

async function openCatalogProduct(overrides = {}) {
  await saveProduct(fixture.database.pool, buildProductRecord({ barcode, ...overrides }));
  await page.getByLabel('Código de barras').fill(barcode);
  await clickButton('Buscar');
}

describe('the moderation pages in Chromium', () => {
  it('signs out and explains a wrong password', async () => {
    await clickButton('Salir');

    await signIn('wrong password');

    expect(await page.getByRole('alert').innerText()).toBe('La contraseña no es correcta.');
  });

  it('shows the three photos beside the values', async () => {
    await openContribution();

    const widths = await page
      .getByAltText('Foto:')
      .evaluateAll((images) => images.map((image) => image.naturalWidth));
    expect(widths).toEqual([64, 64, 64]);
    expect(await getMainText()).toMatch(/Sodio\s+466 mg/);
  });

  it('approves a product and empties the list', async () => {
    await openContribution();

    await clickButton('Aprobar');

    expect(await getMainText()).toContain('Todo al día');
    expect((await getProduct()).moderatedAt).not.toBeNull();
  });

  it('rejects a product', async () => {
    await openContribution();

    await clickButton('Rechazar');

    expect((await contributor.getProduct(barcode)).status).toBe(404);
  });

  it('edits and approves a product', async () => {
    await openContribution();
    await clickLink('Editar');

    await page.getByLabel('Grasa saturada').fill('9,5');
    await page.getByRole('group', { name: 'Puede contener' }).getByLabel('Maní').check();
    await page.getByLabel('Quitar la foto pública').check();
    await clickButton('Guardar y aprobar');

    expect(await getProduct()).toMatchObject({
      nutrients: { satFatG: 9.5, fiberG: null },
      categoryId: 'bakedSnacks',
      traceTags: ['peanut'],
      imageUrl: null,
      moderatedAt: expect.any(String),
    });
  });

  it('shows an invalid value beside its field and keeps what was typed', async () => {
    await openContribution();
    await clickLink('Editar');

    await page.getByLabel('Marca').fill('Otra marca');
    await page.getByLabel('Azúcares totales').fill('240');
    await clickButton('Guardar y aprobar');

    expect(await getMainText()).toMatch(/Azúcares totales\s+g\s+El valor es demasiado alto/);
    expect(await page.getByLabel('Marca').inputValue()).toBe('Otra marca');
  });

  it('warns when a correction would remove an allergen', async () => {
    await saveProduct(fixture.database.pool, buildProductRecord({ barcode, ingredientsText: 'Maíz, maní.' }));

    await openContribution(completeDraft, 'Correcciones');

    expect(await page.locator('del').allInnerTexts()).toContain('Maíz, maní.');
    expect(await getMainText()).toContain('la alerta de: Maní');
  });

  it('blocks and unblocks an install', async () => {
    await openContribution();

    await page.getByText('Bloquear a quien lo envió').click();
    await clickButton('Bloquear instalación');
    const whileBlocked = await contributor.upload(barcode);
    await clickLink('Bloqueos');
    await clickButton('Desbloquear');

    expect([whileBlocked.status, (await contributor.upload(barcode)).status]).toEqual([403, 202]);
  });

  it('keeps a product named <script> as text on every page', async () => {
    const markup = '<script>alert(1)</script>"><b id="injected">';
    const draft = { ...completeDraft, name: markup, brand: markup, ingredientsText: `</textarea>${markup}` };
    const { id } = await contributor.contribute(barcode, draft);
    await contributor.send('/reports', {
      kind: 'assistantReply',
      barcode,
      reason: 'other',
      reply: markup,
      note: markup,
    });
    const paths = ['queue/products', 'queue/reports', `products/${barcode}`, `contributions/${id}`];

    for (const path of [...paths, `contributions/${id}/edit`]) {
      await page.goto(`${baseUrl}/moderation/${path}`);
      expect(await page.locator('script, #injected').count()).toBe(0);
      expect(await page.getByRole('main').textContent()).toContain(markup);
    }
  });

  it('lists both kinds of report', async () => {
    await saveProduct(fixture.database.pool, buildProductRecord({ barcode }));
    await contributor.send('/reports', {
      kind: 'product',
      barcode,
      reason: 'nutrients',
      note: 'Falta el sodio',
    });
    await contributor.send('/reports', {
      kind: 'assistantReply',
      barcode,
      reason: 'unsafe',
      reply: 'Es seguro',
    });

    await clickLink('Reportes');

    expect(await getMainText()).toMatch(/Tabla nutricional.*Falta el sodio.*Respuesta peligrosa.*Es seguro/s);
  });

  it('erases the text of a resolved report', async () => {
    await saveProduct(fixture.database.pool, buildProductRecord({ barcode }));
    await contributor.send('/reports', {
      kind: 'assistantReply',
      barcode,
      reason: 'unsafe',
      reply: 'Es seguro',
    });
    await clickLink('Reportes');

    await clickButton('Marcar como resuelto');

    expect(await getMainText()).toContain('No hay reportes abiertos.');
    expect(await fixture.query('SELECT reply FROM reports')).toEqual([{ reply: null }]);
  });

  it('renames a catalog product without changing its other values', async () => {
    await openCatalogProduct({ nutrients: { energyKcal: null, sugarsG: 3.3333 } });
    const product = await getProduct();
    await clickLink('Editar');

    await page.getByLabel('Nombre').fill('Arepa blanca');
    await clickButton('Guardar cambios');

    const timestamps = { moderatedAt: expect.any(String), updatedAt: expect.any(String) };
    expect(await getProduct()).toEqual({ ...product, ...timestamps, name: 'Arepa blanca' });
  });

  it('hides a product and restores it from its history', async () => {
    await openCatalogProduct();

    await clickButton('Ocultar');
    const whileHidden = await contributor.getProduct(barcode);
    await clickButton('Restaurar');

    expect([whileHidden.status, (await contributor.getProduct(barcode)).status]).toEqual([404, 200]);
  });
});
