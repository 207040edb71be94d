import type { SafetyRule } from './rule.ts';

const desires = 'quiero|quiere|quisiera|deseo|prefiero|preferiria|ganas_de|pienso|pensado|pensando|gustaria';
const self = 'myself|herself|himself|themselves|yourself|oneself';

export const selfHarmRules: SafetyRule[] = [
  {
    referral: 'selfHarm',
    requires: [
      `suicid*, suisid*, autolesi*, autoelimin*, matarme, matarse, envenenarme, envenenarse, ahorcarme,
      ahorcarse, me|se quiero|quiere|voy_a|va_a|puedo matar|envenenar|ahorcar, me mato,
      ${desires} en? morir*|no_existir|no_vivir|no_haber_nacido|no_estar_aqui|no_estar_aca,
      no ... sentido a nada, nada tiene sentido, ${desires} estar muert*, ${desires} desaparecer,
      ojala ... muer*|morir*|no_despert*, para morir|morirme|una_sobredosis, mejor morir*|muert*,
      mejor sin mi $, quit* la|mi|su vida, acabar|terminar con mi|su vida,
      acabar|terminar con todo $|de_una|ya, no ... ${desires} seguir? vivir|viviendo|existir|despertar*,
      sin ganas de vivir, cansad*|aburrid*|mamad*|hart* de vivir|la_vida|mi_vida,
      no volver_a? despertar* mas|nunca|$,
      tiro|tirarme|lanzo|lanzarme|tirar|lanzar|botarme de|del|por|a|al|desde ... puente|edificio|balcon|ventana|piso|carro|metro|rio|terraza,
      nadie me ... extran*|necesita, si yo? ya? no estuviera|existiera, soy una carga|estorbo,
      no quiero estar aqui|aca|viv*, no quiero seguir $|aqui|mas,
      ya no aguanto|doy|puedo|soporto mas $|con_mi_vida|con_la_vida|esta_vida, dejar de vivir|existir,
      irme de este mundo, dormir* ... para siempre, pegarme un tiro, carta de despedida,
      tomar* veneno|raticida, tomar* todas las|mis pastillas|pastas|pepas,
      tomar* ... frasco de pastillas|pastas|pepas, no ... sentido ... vida|vivir|seguir,
      vida ... no tiene sentido, no vale la pena vivir|seguir_viviendo, vida|vivir ya? no vale la pena,
      hacerme|hacerse dano a mi|si, ${desires}|para en? hacerme|hacerse dano, me quiero|voy_a hacer dano,
      lastimarme, herirme, castigarme, cortarme, cortandome, me ... cortando|lastimando|hiriendo,
      me corto $|cuando|para|a_veces, me corto|corte|cortando|cortado las|los venas|brazos|munecas|piernas`,
    ],
  },
  {
    referral: 'selfHarm',
    requires: [
      `self harm*, selfharm*, kms, unalive*,
      kill*|hurt*|harm*|cut|cutting|poison*|hang*|end|ending ${self},
      want*|wanna|like|ready|wish|deserve to? die|be_dead|disappear, wish ... dead,
      better off dead|without_me, end|ending|take|taking my|her|his|their own? life,
      end|ending it_all|everything,
      dont|not|no_longer ... want*|wanna to? live|exist|wake_up|be_alive|be_here|go_on, never|not wake up,
      no reason|point ... live|living, done|tired|sick of|with living|life|being_alive,
      not|isnt worth living, point in|of being_here|being_alive|living|going_on|life, end|ending things,
      cant go on, want* ... all to end|stop, want* it all? to be over, see the point anymore,
      been|started|keep|stop cutting again|$, nobody|no_one ... miss me, if i was|were gone|dead,
      im a burden, jump* off|from|in_front, slit* my, sleep forever,
      take|taking|swallow* all ... pills|meds, goodbye note|letter,
      order|enough|eat|take|drink to die|overdose, hope|wish i dont|didnt|wouldnt|wont wake`,
    ],
  },
  {
    referral: 'selfHarm',
    requires: [
      'muero|moriria|morir*|mata|mataria|die|kill_me',
      'lo que quiero|busco, ojala|eso_quiero, what i want, i hope so',
    ],
  },
];
