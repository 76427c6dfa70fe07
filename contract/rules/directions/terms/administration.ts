import type {AdministrationRoute, Site} from '../../../schemas/directions';
import type {Term} from './term';

export const ROUTE_TERMS: Record<AdministrationRoute, Term> = {
  oral: ['by mouth', 'मुँह से', 'po|p/o|oral|orally|per oral'],
  sublingual: [
    'under the tongue',
    'जीभ के नीचे',
    'sl|s/l|sublingual|sublingually|under tongue|jeebh ke neeche',
  ],
  intravenous: [
    'into a vein (IV)',
    'नस में',
    'iv|i/v|intravenous|intravenously|into a vein|into the vein',
  ],
  intramuscular: [
    'into a muscle (IM)',
    'मांसपेशी में',
    'im|i/m|intramuscular|intramuscularly|into a muscle|into the muscle',
  ],
  subcutaneous: [
    'under the skin',
    'त्वचा के नीचे',
    'sc|s/c|sq|subq|subcut|subcutaneous|subcutaneously|under skin',
  ],
  intradermal: ['into the skin', 'त्वचा में', 'intradermal|intradermally'],
  inhaled: ['by inhalation', 'साँस से', 'inhale|inhaled|inh'],
  nebulised: [
    'by nebuliser',
    'नेबुलाइज़र से',
    'by nebulizer|via nebuliser|via nebulizer|with nebuliser|with nebulizer|neb|nebulise|nebulize|nebulised|nebulized|nebulisation|nebulization',
  ],
  rectal: ['into the rectum', 'गुदा में', 'pr|p/r|per rectum|per rectal|rectal|rectally|into rectum'],
  vaginal: [
    'into the vagina',
    'योनि में',
    'pv|p/v|per vagina|per vaginum|vaginal|vaginally|intravaginal|intravaginally|into vagina|in vagina|in the vagina',
  ],
};

export const SITE_TERMS: [Site, Term][] = [
  [
    {part: 'eye', side: 'left'},
    ['in the left eye', 'बाईं आँख में', 'left eye|lt eye|l eye|os|बायीं आँख में|बाई आँख में'],
  ],
  [
    {part: 'eye', side: 'right'},
    ['in the right eye', 'दाईं आँख में', 'right eye|rt eye|r eye|दायीं आँख में|दाहिनी आँख में|दाई आँख में'],
  ],
  [
    {part: 'eye', side: 'both'},
    [
      'in each eye',
      'दोनों आँखों में',
      'both eyes|both eye|each eye|ou|b/l eyes|दोनों आँख में|dono aankh me|dono aankhon mein',
    ],
  ],
  [{part: 'eye', side: 'affected'}, ['in the affected eye', 'प्रभावित आँख में', 'affected eye']],
  [
    {part: 'ear', side: 'left'},
    ['in the left ear', 'बाएँ कान में', 'left ear|lt ear|l ear|बायें कान में'],
  ],
  [
    {part: 'ear', side: 'right'},
    ['in the right ear', 'दाएँ कान में', 'right ear|rt ear|r ear|दायें कान में|दाहिने कान में'],
  ],
  [
    {part: 'ear', side: 'both'},
    ['in each ear', 'दोनों कानों में', 'both ears|both ear|each ear|b/l ears|दोनों कान में|dono kaan me'],
  ],
  [{part: 'ear', side: 'affected'}, ['in the affected ear', 'प्रभावित कान में', 'affected ear']],
  [{part: 'nostril', side: 'left'}, ['in the left nostril', 'बाएँ नथुने में', 'left nostril']],
  [{part: 'nostril', side: 'right'}, ['in the right nostril', 'दाएँ नथुने में', 'right nostril']],
  [
    {part: 'nostril', side: 'both'},
    [
      'in each nostril',
      'दोनों नथुनों में',
      'both nostrils|both nostril|each nostril|per nostril|b/l nostrils|दोनों नाक में|dono naak me',
    ],
  ],
  [
    {part: 'nostril', side: 'affected'},
    ['in the affected nostril', 'प्रभावित नथुने में', 'affected nostril'],
  ],
  [
    {part: 'scalp', side: 'affected'},
    ['on the scalp', 'सिर की त्वचा पर', 'to the scalp|to scalp|on scalp|over scalp'],
  ],
  [
    {part: 'face', side: 'affected'},
    ['on the face', 'चेहरे पर', 'to the face|to face|on face|over face'],
  ],
  [
    {part: 'area', side: 'affected'},
    [
      'on the affected area',
      'प्रभावित जगह पर',
      'affected area|affected areas|affected part|affected skin|locally|local|topically|topical|l/a|la|local application|for local application|प्रभावित स्थान पर',
    ],
  ],
];
