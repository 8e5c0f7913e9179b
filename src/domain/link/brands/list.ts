// One brand an entry, entries parted by commas. Its first domain is its home, and that domain's label is its name.
// Further domains are its own too. A word without a dot is another name for it.

/** Names that mean only the brand, so that finding one in another host is a finding. */
export const DISTINCT_BRANDS = `
  paypal.com paypal.me paypalobjects.com paypal-community.com paypal-corp.com, venmo.com, zellepay.com, cash.app cashapp,
  klarna.com, revolut.com revolut.me, mastercard.com mastercard.us, americanexpress.com amex.com, westernunion.com, payoneer.com,
  microsoft.com microsoftonline.com live.com office.com outlook.com microsoft365.com office365.com sharepoint.com aka.ms bing.com azure.com cloud.microsoft onedrive hotmail office365,
  google.com gmail.com youtube.com youtu.be g.co g.page forms.gle goo.gle googleblog.com withgoogle.com gstatic.com googlesource.com blog.google about.google gmail,
  icloud.com me.com appleid, facebook.com fb.com fb.me m.me messenger.com meta.com, instagram.com, whatsapp.com wa.me whatsapp.net,
  telegram.org t.me telegram.me, linkedin.com, tiktok.com, snapchat.com, netflix.com, spotify.com spotify.link, disneyplus.com, roblox.com,
  steamcommunity.com steampowered.com steampowered, dropbox.com, docusign.com docusign.net, wetransfer.com we.tl, yahoo.com yahoo.co.jp, airbnb.com,
  amazon.com amazon.co.jp amazon.co.uk amazon.de amazon.fr amzn.to amzn.eu amzn.asia a.co primevideo.com aboutamazon.com amazon.jobs amazon.science,
  ebay.com ebay.de ebay.co.uk, aliexpress.com, alipay.com, shopee.com, walmart.com, costco.com, vinted.com vinted.fr vinted.de,
  coinbase.com, binance.com, metamask.io, trezor.io, kucoin.com, uniswap.org, opensea.io, trustwallet.com, pancakeswap.finance, walletconnect.com, bitflyer.com, coincheck.com, robinhood.com,
  wellsfargo.com, bankofamerica.com bofa.com, citibank.com citi.com, capitalone.com, usbank.com, navyfederal.org, usaa.com, truist.com, schwab.com,
  hsbc.com hsbc.co.uk, barclays.co.uk barclaycard.co.uk home.barclays, lloydsbank.com lloydsbankinggroup.com, natwest.com, monzo.com monzo.me,
  scotiabank.com, desjardins.com, interac.ca, commbank.com.au, westpac.com.au, bbva.com, bancolombia.com, bradesco.com.br, nubank.com.br,
  usps.com, fedex.com, dhl.com dhl.de dpdhl.com dhlparcel.nl dhlecommerce.nl, royalmail.com royalmailgroup.com, evri.com, parcelforce.com, canadapost-postescanada.ca canadapost.ca canadapost, auspost.com.au, inpost.pl,
  paybyphone.com paybyphone.co.uk paybyphone.fr, parkmobile.io parkmobile.com, easypark.com easypark.de easypark.net, myringgo.co.uk ringgo.co.uk ringgo, justpark.com, parkster.com, passportparking.com,
  e-zpassny.com e-zpassiag.com ezpassnj.com ezpassva.com ezpassritba.com ezpass, ezdrivema.com, sunpass.com, bayareafastrak.org fastrak, thetollroads.com, txtag.org,
  verizon.com, t-mobile.com, xfinity.com comcast.com comcast.net comcast, vodafone.com vodafone.de, bt.com btinternet, telstra.com.au, irs.gov, gov.uk hmrc dvla, my.gov.au mygov,
  deutsche-bank.de db.com, commerzbank.de, postbank.de, comdirect.de, consorsbank.de, targobank.de, hypovereinsbank.de, dkb.de, n26.com, traderepublic.com, postfinance.ch, twint.ch,
  deutschepost.de, myhermes.de, dpd.com dpd.de, gls-group.com gls-pakete.de, telekom.de telekom.com t-online.de, gmx.net gmx.de, ionos.de, kleinanzeigen.de, rundfunkbeitrag.de, swisspass.ch, swisscom.ch,
  credit-agricole.fr, bnpparibas.com bnpparibas.net mabanque.bnpparibas group.bnpparibas, societegenerale.fr sg.fr, labanquepostale.fr, creditmutuel.fr, caisse-epargne.fr, banquepopulaire.fr, boursobank.com boursorama.com boursorama, lcl.fr,
  laposte.fr laposte.net lapostegroupe.com, colissimo.fr, chronopost.fr, mondialrelay.fr, leboncoin.fr, ameli.fr, impots.gouv.fr impotsgouv, antai.gouv.fr, franceconnect.gouv.fr, urssaf.fr, sfr.fr, bouyguestelecom.fr, doctolib.fr,
  smbc.co.jp smbc-card.com smbcnikko.co.jp smbcgroup.com smbctb.co.jp vpass.ne.jp vpass, mufg.jp, mizuhobank.co.jp mizuho-fg.co.jp, resonabank.co.jp, jp-bank.japanpost.jp, jabank.org jabank.jp, rakuten.co.jp rakuten.com rakuten-card.co.jp rakuten-bank.co.jp rakuten-sec.co.jp rakuten.ne.jp,
  jcb.co.jp myjcb, saisoncard.co.jp, eposcard.co.jp, aeon.co.jp aeonbank.co.jp aeoncard, orico.co.jp, paypay.ne.jp paypay-bank.co.jp paypay-card.co.jp paypay-corp.co.jp, mercari.com, sbisec.co.jp, monex.co.jp,
  japanpost.jp, kuronekoyamato.co.jp, sagawa-exp.co.jp, docomo.ne.jp nttdocomo.co.jp, softbank.jp softbank.ne.jp, eki-net.com, etc-meisai.jp, tepco.co.jp, biglobe.ne.jp, e-tax.nta.go.jp, myna.go.jp mynaportal,
  naver.com naver.me navercorp.com, kakao.com kakaocorp.com kakaobank.com kakaopay.com kakaomobility.com kakaobank kakaopay kakaotalk, coupang.com, kbstar.com kbcard.com, shinhan.com shinhancard.com shinhanbank, wooribank.com, kebhana.com hanabank.com hanabank, nonghyup.com, tossbank.com toss.im, upbit.com, bithumb.com,
  cjlogistics.com, epost.go.kr, hometax.go.kr, efine.go.kr, sktelecom.com tworld.co.kr, lguplus.com
`;

/** Names that are also everyday words or other firms' names. They count only beside a lure word, or as a whole domain. */
export const ORDINARY_BRANDS = `
  apple.com apple.co apple.news, chase.com, visa.com, discover.com, wise.com, stripe.com, adobe.com, booking.com, twitter.com x.com, discord.com discord.gg,
  ups.com, att.com att.net, orange.fr orange.com, free.fr, ledger.com, kraken.com, exodus.com, gemini.com, phantom.com phantom.app, blockchain.com, santander.com santander.co.uk,
  halifax.co.uk, nationwide.co.uk, ing.com ing.de, elster.de, bahn.de, web.de, line.me lin.ee, au.com, nomura.co.jp, daiwa.jp, matsui.co.jp, daum.net, samsung.com, github.com, caf.fr, zoom.us
`;

/** Hundreds of local banks each have a domain with the family's name, under their own country's ending. */
export const BRAND_FAMILIES: Record<string, string[]> = {
  'sparkasse.de': ['de', 'at', 'it'],
  'volksbank.de': ['de', 'at', 'it'],
  'raiffeisen.de': ['de', 'at', 'ch', 'it', 'lu'],
  'sparda.de': ['de', 'at'],
};

/** Words that phishing sites add to a name to look like its sign-in or help page. */
export const LURE_WORDS = `
  login logon signin secure security verify verif account update confirm support service billing payment refund wallet
  recover unlock suspend alert auth helpdesk track parcel package deliver claim reward airdrop bonus official customer
  webmail password konto sicher anmeld kunden aktualis paket compte connexion colis suivi livraison amende rembours
`
  .trim()
  .split(/\s+/);
