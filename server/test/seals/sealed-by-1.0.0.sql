-- Three sessions as release 1.0.0 closed and sealed them. Do not regenerate this file.
INSERT INTO public.sessions (id, section, ordinal, seller_id, state, opened_at, cut_off_at, ended_at, validated_at, validated_by, closed_at, closed_by) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', 'bakery', 1, '65dce375-2e58-4e14-a69f-0350a58f3cb7', 'closed', '2027-01-08 17:01:33.726+00', '2027-01-08 17:01:33.756+00', '2027-01-08 17:01:33.812+00', '2027-01-08 17:01:34.072+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:34.11+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db'),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'bakery', 2, '62eaa86d-3c63-49d3-a68d-e796eaa36833', 'closed', '2027-01-08 17:01:33.812+00', '2027-01-08 17:01:33.904+00', '2027-01-08 17:01:33.948+00', '2027-01-08 17:01:34.17+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:34.189+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db'),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', 'bakery', 3, '65dce375-2e58-4e14-a69f-0350a58f3cb7', 'closed', '2027-01-08 17:01:33.948+00', '2027-01-08 17:01:34.014+00', '2027-01-08 17:01:34.014+00', '2027-01-08 17:01:34.254+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:34.264+00', '728dffe3-3d1f-4822-8c60-8b72c261c2db');
INSERT INTO public.corrections (id, created_by, created_at, session_id, product_id, field, previous_value, value, note) VALUES
	('d493b39f-7f46-4bd4-9302-1795dcad8354', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.995+00', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 'price', 150, 175, 'Prix erroné');
INSERT INTO public.counts (id, created_by, created_at, occurred_at, device_id, seq, session_id, kind, witness_id) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.726+00', '2027-01-08 17:01:33.726+00', 'a0f0ae0b-9539-4c96-b052-bbbb2a04ae89', 1, 'a0d890c5-4d29-454d-938b-70a98df3cb55', 'incoming', NULL),
	('d5a81cc9-313f-452d-a583-1b35513e8fee', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.756+00', '2027-01-08 17:01:33.756+00', 'a0f0ae0b-9539-4c96-b052-bbbb2a04ae89', 2, 'a0d890c5-4d29-454d-938b-70a98df3cb55', 'outgoing', NULL),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.812+00', '2027-01-08 17:01:33.812+00', '29594cba-fe7b-474f-b878-b576ff5e2236', 4, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'incoming', NULL),
	('4759890d-2dec-4139-8330-f07a87107942', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.904+00', '2027-01-08 17:01:33.904+00', '29594cba-fe7b-474f-b878-b576ff5e2236', 9, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'outgoing', NULL),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.948+00', '2027-01-08 17:01:33.948+00', 'a0f0ae0b-9539-4c96-b052-bbbb2a04ae89', 10, '39c41ac9-ab13-4194-bd66-bd0ffc2f791b', 'incoming', NULL),
	('26483a88-df8f-4cf9-b8b6-817de85c7ccc', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:34.014+00', '2027-01-08 17:01:34.014+00', 'a0f0ae0b-9539-4c96-b052-bbbb2a04ae89', 11, '39c41ac9-ab13-4194-bd66-bd0ffc2f791b', 'outgoing', NULL);
INSERT INTO public.count_lines (count_id, product_id, qty) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 10),
	('d5a81cc9-313f-452d-a583-1b35513e8fee', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 8),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 8),
	('4759890d-2dec-4139-8330-f07a87107942', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 11),
	('4759890d-2dec-4139-8330-f07a87107942', '2b78ed29-2ddd-45a4-8d78-5119136176bc', 0),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 11),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '2b78ed29-2ddd-45a4-8d78-5119136176bc', 0),
	('26483a88-df8f-4cf9-b8b6-817de85c7ccc', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 6);
INSERT INTO public.movement_batches (id, created_by, created_at, occurred_at, device_id, seq, type, section, is_reversal, session_id, reason, note, net_qty) VALUES
	('e499f6be-28dd-42a5-a14b-3ec9f2360101', '4569361d-9454-44b1-962d-a555cf36d484', '2027-01-08 17:01:33.797+00', '2027-01-08 17:01:33.797+00', 'f87c6330-0f31-4439-b5e9-1553a461ab89', 3, 'receipt', 'bakery', false, NULL, NULL, NULL, 7),
	('c5d46e0f-55a9-45ae-89d0-94a8d6afda27', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.812+00', '2027-01-08 17:01:33.797+00', '29594cba-fe7b-474f-b878-b576ff5e2236', 4, 'assignment', 'bakery', false, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', NULL, NULL, 7),
	('7dcc446f-aab0-464b-8c3f-d9c6d1bb6f82', '4569361d-9454-44b1-962d-a555cf36d484', '2027-01-08 17:01:33.856+00', '2027-01-08 17:01:33.856+00', 'f87c6330-0f31-4439-b5e9-1553a461ab89', 5, 'receipt', 'bakery', false, NULL, NULL, NULL, 50),
	('193425bd-a8fe-465b-bfb1-f19f7d89e9a3', '4569361d-9454-44b1-962d-a555cf36d484', '2027-01-08 17:01:33.856+00', '2027-01-08 17:01:33.856+00', 'f87c6330-0f31-4439-b5e9-1553a461ab89', 5, 'assignment', 'bakery', false, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', NULL, NULL, 50),
	('8c8114ab-d8b6-4891-b30d-9f550521021f', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.877+00', '2027-01-08 17:01:33.856+00', NULL, NULL, 'receipt', 'bakery', true, NULL, NULL, NULL, -50),
	('0dbac3f1-5f05-49a8-941c-32497dc71086', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.877+00', '2027-01-08 17:01:33.856+00', NULL, NULL, 'receipt', 'bakery', false, NULL, NULL, NULL, 48),
	('d19b4b72-5cd3-4a4b-82c1-98bd7c5bdaf0', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.877+00', '2027-01-08 17:01:33.856+00', NULL, NULL, 'assignment', 'bakery', true, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', NULL, NULL, -50),
	('164a6e9d-c657-42a0-bac7-3c75392388a2', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.877+00', '2027-01-08 17:01:33.856+00', NULL, NULL, 'assignment', 'bakery', false, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', NULL, NULL, 48),
	('a3475a0f-0af1-4df2-ad0b-5463674e37dd', '4569361d-9454-44b1-962d-a555cf36d484', '2027-01-08 17:01:33.888+00', '2027-01-08 17:01:33.888+00', 'f87c6330-0f31-4439-b5e9-1553a461ab89', 7, 'return', 'bakery', false, NULL, 'unsold', NULL, 5);
INSERT INTO public.movements (id, batch_id, line_index, product_id, qty, reverses_id, source_id) VALUES
	('757c1819-97f7-4dd1-97b4-a4bb4ef3f05e', 'e499f6be-28dd-42a5-a14b-3ec9f2360101', 0, '2b78ed29-2ddd-45a4-8d78-5119136176bc', 7, NULL, NULL),
	('abca0ea0-3421-410f-9225-4b6b4c3a9b2b', 'c5d46e0f-55a9-45ae-89d0-94a8d6afda27', 0, '2b78ed29-2ddd-45a4-8d78-5119136176bc', 7, NULL, '757c1819-97f7-4dd1-97b4-a4bb4ef3f05e'),
	('185ea989-ea25-4305-b38e-2447315a0589', '7dcc446f-aab0-464b-8c3f-d9c6d1bb6f82', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 50, NULL, NULL),
	('1e5893ac-9fa4-4e14-b363-c6c051a46320', '193425bd-a8fe-465b-bfb1-f19f7d89e9a3', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 50, NULL, '185ea989-ea25-4305-b38e-2447315a0589'),
	('844df851-a376-4421-8022-8e870d7fdc73', '8c8114ab-d8b6-4891-b30d-9f550521021f', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 50, '185ea989-ea25-4305-b38e-2447315a0589', NULL),
	('cd21fe2a-e0e0-4bb8-92d3-4237270e2832', '0dbac3f1-5f05-49a8-941c-32497dc71086', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 48, NULL, '185ea989-ea25-4305-b38e-2447315a0589'),
	('e154ce8b-ea67-4f77-bf81-43b937ea87c1', 'd19b4b72-5cd3-4a4b-82c1-98bd7c5bdaf0', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 50, '1e5893ac-9fa4-4e14-b363-c6c051a46320', NULL),
	('e7e1b737-7b6f-41e8-a24a-8d49cb754ec4', '164a6e9d-c657-42a0-bac7-3c75392388a2', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 48, NULL, 'cd21fe2a-e0e0-4bb8-92d3-4237270e2832'),
	('49635ac2-7df0-4075-891e-e386603bcf45', 'a3475a0f-0af1-4df2-ad0b-5463674e37dd', 0, '1cafacd2-53bd-4de8-bbab-8380200f35bc', 5, NULL, NULL);
INSERT INTO public.delivery_queries (id, created_by, created_at, session_id, movement_id, product_id, booked_qty, claimed_qty, note, answer, answer_note, answered_by, answered_at) VALUES
	('0031bdf0-a55c-4381-a4b0-8bed2724608e', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.868+00', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '185ea989-ea25-4305-b38e-2447315a0589', '1cafacd2-53bd-4de8-bbab-8380200f35bc', 50, 48, NULL, 'upheld', NULL, '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.877+00');
INSERT INTO public.excuses (id, created_by, created_at, session_id, amount, reason, note, replaces_id) VALUES
	('ebc16443-aaa6-48b2-be2d-e6e3edcf182c', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:34.005+00', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 500, 'credit_sale', NULL, NULL);
INSERT INTO public.handovers (id, from_session_id, to_session_id, signed_by, outgoing_confirmed_at, incoming_confirmed_at, cancelled_at, cancelled_by, moved_product_ids) VALUES
	('d5a81cc9-313f-452d-a583-1b35513e8fee', 'a0d890c5-4d29-454d-938b-70a98df3cb55', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.756+00', '2027-01-08 17:01:33.812+00', NULL, NULL, '[]'),
	('4759890d-2dec-4139-8330-f07a87107942', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.904+00', '2027-01-08 17:01:33.948+00', NULL, NULL, '[]');
INSERT INTO public.payments (id, created_by, created_at, occurred_at, device_id, seq, session_id, method, amount, reference, reference_key, is_repeated_reference, replaces_id) VALUES
	('ee76ab65-5e15-469d-95dc-59e78d642a58', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.897+00', '2027-01-08 17:01:33.897+00', '29594cba-fe7b-474f-b878-b576ff5e2236', 8, '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'cash', 4000, NULL, NULL, false, NULL);
INSERT INTO public.result_changes (id, created_by, created_at, session_id, cause, note, product_ids, expected_delta, collected_delta, excused_delta) VALUES
	('b15d5288-a2a2-4b3a-ba78-dbd67f44ff45', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:33.995+00', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'price_correction', 'Prix erroné', '["1cafacd2-53bd-4de8-bbab-8380200f35bc"]', 1000, 0, 0),
	('f7b7e334-6b18-431a-8ca6-7e13401f4e81', '728dffe3-3d1f-4822-8c60-8b72c261c2db', '2027-01-08 17:01:34.005+00', '13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'excuse', NULL, '[]', 0, 0, 500);
INSERT INTO public.session_lines (session_id, lines) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', '[{"productId":"1cafacd2-53bd-4de8-bbab-8380200f35bc","incoming":10,"assigned":0,"returned":0,"outgoing":8,"stock":8,"sold":2,"expected":300,"countError":false,"unitPrice":150,"priceTiers":[{"qty":2,"unitPrice":150}],"signedIncoming":10,"signedOutgoing":8,"countedAt":"2027-01-08T17:01:33.756Z","awaitsQuickCount":false}]'),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '[{"productId":"1cafacd2-53bd-4de8-bbab-8380200f35bc","incoming":8,"assigned":48,"returned":5,"outgoing":11,"stock":11,"sold":40,"expected":7000,"countError":false,"unitPrice":175,"priceTiers":[{"qty":40,"unitPrice":175}],"signedIncoming":8,"signedOutgoing":11,"countedAt":"2027-01-08T17:01:33.904Z","awaitsQuickCount":false},{"productId":"2b78ed29-2ddd-45a4-8d78-5119136176bc","incoming":0,"assigned":7,"returned":0,"outgoing":0,"stock":0,"sold":7,"expected":700,"countError":false,"unitPrice":100,"priceTiers":[{"qty":7,"unitPrice":100}],"signedIncoming":0,"signedOutgoing":0,"countedAt":"2027-01-08T17:01:33.904Z","awaitsQuickCount":false}]'),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '[{"productId":"1cafacd2-53bd-4de8-bbab-8380200f35bc","incoming":11,"assigned":0,"returned":0,"outgoing":6,"stock":6,"sold":5,"expected":750,"countError":false,"unitPrice":150,"priceTiers":[{"qty":5,"unitPrice":150}],"signedIncoming":11,"signedOutgoing":6,"countedAt":"2027-01-08T17:01:34.014Z","awaitsQuickCount":false},{"productId":"2b78ed29-2ddd-45a4-8d78-5119136176bc","incoming":0,"assigned":0,"returned":0,"outgoing":0,"stock":0,"sold":0,"expected":0,"countError":false,"unitPrice":100,"priceTiers":[{"qty":0,"unitPrice":100}],"signedIncoming":0,"signedOutgoing":0,"countedAt":"2027-01-08T17:01:34.014Z","awaitsQuickCount":false}]');
INSERT INTO public.session_sales (session_id, product_ids, sold_quantities, sold_values) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', '{1cafacd2-53bd-4de8-bbab-8380200f35bc}', '{2}', '{300}'),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', '{1cafacd2-53bd-4de8-bbab-8380200f35bc,2b78ed29-2ddd-45a4-8d78-5119136176bc}', '{40,7}', '{7000,700}'),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', '{1cafacd2-53bd-4de8-bbab-8380200f35bc}', '{5}', '{750}');
INSERT INTO public.session_seals (session_id, chain_index, seal) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', 1, 'cdc9cb088299c3c4af4ecbcd3a3755255f25a227ff68d240c95f01e89887dbeb'),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 2, 'f4ed7fec24e50358147a328a7d4d0ddb8ffc4981ddd9f749a6ed4309280f31f5'),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', 3, '4494a5168f8da3f17cdab5e9e3fe5830148887c0274284c08ccbb77af0639b95');
INSERT INTO public.session_totals (session_id, section, seller_id, opened_at, is_open, sold_qty, expected, collected, shortfall, surplus, excused, remaining_shortfall, shortfall_rate, collected_by_method, warning_codes) VALUES
	('a0d890c5-4d29-454d-938b-70a98df3cb55', 'bakery', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.726+00', false, 2, 300, 0, 300, 0, 0, 300, 1, '{"cash": 0, "mtn_money": 0, "orange_money": 0}', '[]'),
	('13b52fc9-7d14-4a41-8c32-7ef6f8a1759d', 'bakery', '62eaa86d-3c63-49d3-a68d-e796eaa36833', '2027-01-08 17:01:33.812+00', false, 47, 7700, 4000, 3700, 0, 500, 3200, 0.4805194805194805, '{"cash": 4000, "mtn_money": 0, "orange_money": 0}', '[]'),
	('39c41ac9-ab13-4194-bd66-bd0ffc2f791b', 'bakery', '65dce375-2e58-4e14-a69f-0350a58f3cb7', '2027-01-08 17:01:33.948+00', false, 5, 750, 0, 750, 0, 0, 750, 1, '{"cash": 0, "mtn_money": 0, "orange_money": 0}', '[]');
