-- Rows in every table of release 1.0.0, in the column order of its migrations. `get_id` derives an id from a name.
CREATE FUNCTION get_id(name text) RETURNS uuid LANGUAGE sql RETURN md5(name)::uuid;

INSERT INTO users VALUES (get_id('user'), 'Ana Souza', 'ana@example.com', 'hash', 'pt-BR', now());
INSERT INTO sessions VALUES ('token hash', get_id('user'), now());
INSERT INTO password_resets VALUES ('code hash', get_id('user'), now());
INSERT INTO rate_limits VALUES ('key', 3, 1772445600000);
INSERT INTO outgoing_emails VALUES (get_id('email'), 'ana@example.com', 'ciphertext');

INSERT INTO companies VALUES (get_id('company'), 'Grupo Tempero', '11222333000181', 2, now());
INSERT INTO stores VALUES (get_id('store'), get_id('company'), 'Centro', 'America/Sao_Paulo', '11222333000181', -23.55,
  -46.63, 200, '{2026-04-21}', 2, now());
INSERT INTO members VALUES (get_id('member'), get_id('company'), get_id('user'), 'manager', 'active', NULL, NULL, NULL,
  NULL, now());
INSERT INTO member_stores VALUES (get_id('company'), get_id('member'), get_id('store'));
INSERT INTO audit_events VALUES (DEFAULT, get_id('company'), get_id('user'), 'store', get_id('store'), 'created',
  '{"name": "Centro"}', now());
INSERT INTO notifications VALUES (get_id('notification'), get_id('user'), get_id('company'), get_id('store'),
  'out_of_range', get_id('answer'), now(), '{"value": 9}');

INSERT INTO templates VALUES (get_id('template'), get_id('company'), 2);
INSERT INTO template_versions VALUES (get_id('company'), get_id('template'), 2, 'Abertura', 'abertura', false,
  '[{"title": "Câmara fria"}]');
INSERT INTO schedules VALUES (get_id('schedule'), get_id('company'), get_id('store'), get_id('template'), NULL, 'staff',
  '{manager,staff}', ARRAY[get_id('template')], '{1,2}', '08:00', '10:00', true, now(), '2026-03-03', now(), 2);
INSERT INTO runs VALUES (get_id('run'), get_id('company'), get_id('store'), get_id('schedule'), get_id('template'), 2,
  NULL, 'staff', '2026-03-02', now(), now(), now(), now(), now(), get_id('finish'), now(), get_id('user'), NULL, true);
INSERT INTO photos VALUES (get_id('photo'), get_id('company'), get_id('store'), 'sha256', get_id('user'), now());
INSERT INTO answers VALUES (get_id('answer'), DEFAULT, get_id('store'), get_id('run'), get_id('task'),
  '{"title": "Câmara fria"}', '9', false, get_id('photo'), 'Porta aberta', -23.55, -46.63, 12, 8, true, '{clock_skew}',
  false, get_id('user'), now(), now());
INSERT INTO alerts VALUES (get_id('answer'), get_id('company'), get_id('store'), now(), now(), get_id('user'),
  'Porta fechada');
INSERT INTO answers (id, store_id, run_id, task_def_id, task, value, is_skipped, out_of_range, flags, is_conflicting,
  by_user_id, answered_at, received_at)
SELECT get_id(name), store_id, run_id, task_def_id, task, value, false, true, '{}', false, by_user_id, now(), now()
FROM answers, unnest('{second answer, third answer}'::text[]) name;
INSERT INTO alerts SELECT id, get_id('company'), store_id, now() FROM answers WHERE id <> get_id('answer');

INSERT INTO products VALUES
  (get_id('rice'), get_id('company'), 'Arroz', 'kg', 4320, '{"frozen": 43200}', 2, 10, true, 2, NULL),
  (get_id('oil'), get_id('company'), 'Óleo', 'l', 1440, '{}', 1, 3, true, 1, now());
INSERT INTO product_overrides VALUES (get_id('override'), get_id('company'), get_id('store'), get_id('rice'), true,
  2880, NULL, 3, 12.5, 2);

INSERT INTO printers VALUES (get_id('printer'), get_id('company'), get_id('store'), 'Cozinha', 'other', '192.0.2.1',
  9100, 'zpl', 203, 60, 40, 'cp850', true, false, true, 2, now());
INSERT INTO labels VALUES (get_id('label'), get_id('company'), get_id('store'), get_id('rice'), 'Arroz', 'chilled',
  '2 kg', 'Boa Safra', 'L7', '2026-12-31', now(), now() + '3 days', 2, 1, 0, DEFAULT, true, get_id('user'), now());
INSERT INTO label_outcomes VALUES (get_id('outcome'), get_id('company'), get_id('label'), 'used', 1, get_id('user'),
  now());

INSERT INTO suppliers VALUES (get_id('supplier'), get_id('company'), 'Atacado Central', '45723174000110', false, 2);
INSERT INTO supplier_stores VALUES (get_id('company'), get_id('supplier'), get_id('store'));
INSERT INTO supplier_prices VALUES (get_id('company'), get_id('supplier'), get_id('rice'), NULL, 1100, now());
INSERT INTO inventory_counts VALUES
  (get_id('old count'), get_id('company'), get_id('store'), '2026-02-16', 'submitted', get_id('user'), now(), 1),
  (get_id('count'), get_id('company'), get_id('store'), '2026-02-23', 'submitted', get_id('user'), now(), 2),
  (get_id('reopened count'), get_id('company'), get_id('store'), '2026-02-23', 'draft', get_id('user'), now(), 2),
  (get_id('empty count'), get_id('company'), get_id('store'), '2026-03-02', 'draft', NULL, NULL, 1);
INSERT INTO inventory_count_lines VALUES
  (get_id('company'), get_id('old count'), get_id('rice'), 4.125),
  (get_id('company'), get_id('old count'), get_id('oil'), 0),
  (get_id('company'), get_id('reopened count'), get_id('rice'), 3.5),
  (get_id('company'), get_id('count'), get_id('rice'), 10);
INSERT INTO shopping_lists VALUES
  (get_id('old list'), get_id('company'), get_id('store'), get_id('old count'), '2026-02-16', 'ordered', 2),
  (get_id('list'), get_id('company'), get_id('store'), get_id('count'), '2026-02-23', 'open', 1);
INSERT INTO shopping_list_lines VALUES
  (get_id('company'), get_id('old list'), get_id('rice'), 8.375, get_id('supplier'), true, 'Arroz "tipo 1"', 'kg',
    'Atacado', 1050),
  (get_id('company'), get_id('old list'), get_id('oil'), 3, NULL, false, 'Óleo', 'l', NULL, NULL),
  (get_id('company'), get_id('list'), get_id('rice'), 2.5, NULL, false, NULL, NULL, NULL, NULL);

-- One invoice of each document priority.
INSERT INTO invoices
SELECT get_id('invoice ' || priority), get_id('company'), get_id('store'), lpad(priority::text, 44, '0'),
  CASE WHEN priority <= 2 THEN 'summary' ELSE 'complete' END, '45723174000110', 'Serra Azul', '11222333000181', now(),
  90000, '[]', NULL, 'key.xml', priority, '{return}', '{return}', NULL, now(), 2, now()
FROM generate_series(1, 5) priority;
INSERT INTO finance_entries VALUES (get_id('entry'), get_id('company'), get_id('store'), 'payable', 'Água', 'agua',
  'Serra Azul · NF-e 1', 90000, '2026-03-10', '2026-03-09', get_id('invoice 1'), false, 2);
INSERT INTO invoice_cancellations VALUES (get_id('cancellation'), get_id('company'), lpad('6', 44, '0'), 'key.xml',
  get_id('user'));
INSERT INTO invoice_certificates VALUES (get_id('certificate'), get_id('company'), '11222333000181', DEFAULT,
  'ciphertext', now(), true);
INSERT INTO invoice_feeds VALUES (get_id('feed'), get_id('company'), '11222333000181', DEFAULT, now(), now(), 'blocked');
INSERT INTO unreadable_documents VALUES (get_id('company'), get_id('feed'), 'key.xml.gz', 7, 'Malformed', now());

-- One edit of each kind of versioned record, and one that outlived its company.
INSERT INTO applied_writes
SELECT get_id(name), gen_random_uuid()
FROM unnest('{company, store, template, schedule, rice, override, printer, supplier, count, old list, entry, invoice 1,
  deleted store}'::text[]) name;
