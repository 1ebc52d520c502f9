import type { legal as english } from '../en/legal';
import type { Translated } from '../translationTypes';

export const legal: Translated<typeof english> = {
  terms: {
    title: 'Condiciones',
    summary:
      'Pagas por la app, tu historial sigue siendo tuyo y puedes exportarlo cuando quieras, tengas plan o no.',
    sections: {
      plans: {
        title: 'Planes',
        body: 'Para usar Yeartile necesitas un plan Pro: mensual, anual o de por vida. Todos incluyen todas las funciones. Si instalaste Yeartile antes de que Pro fuera obligatorio, conservas todas las funciones gratis. Los planes los vende {{store}} al precio que se muestra antes de confirmar, y también se aplican las condiciones de la tienda.',
      },
      trial: {
        title: 'Prueba gratis',
        body: 'Si te suscribes por primera vez, puedes empezar el plan mensual con 7 días gratis. La tienda decide quién puede hacerlo. El precio mensual se cobra al terminar la prueba, salvo que canceles al menos 24 horas antes.',
      },
      renewal: {
        title: 'Renovación y cancelación',
        body: 'Los planes mensual y anual se renuevan automáticamente hasta que los canceles en {{store}}, al menos 24 horas antes del final del periodo. Hasta entonces conservas Pro. Borrar la app, eliminar tus datos de la nube o comprar el plan de por vida no cancela la suscripción.',
      },
      refunds: {
        title: 'Reembolsos',
        body: 'Los reembolsos los gestiona {{store}}. Un plan reembolsado deja de dar acceso a la app.',
      },
      ending: {
        title: 'Cuando termina un plan',
        body: 'Se detienen los registros, los recordatorios, los widgets y las subidas a la nube. No se borra nada: puedes exportar tu historial o elegir un plan y continuar. Si no hay conexión con la tienda, la suscripción sigue funcionando 7 días desde su última confirmación.',
      },
      devices: {
        title: 'Tus dispositivos',
        body: 'Un plan funciona en los dispositivos que usan la cuenta de la tienda con la que se compró, y permite sincronizar una sola cuenta en la nube a la vez. Los dispositivos Apple se sincronizan entre sí, y los Android entre sí. Para pasar de unos a otros, exporta e importa tu historial. El plan no se traslada.',
      },
      limits: {
        title: 'Lo que Yeartile no es',
        body: 'Yeartile es un registro personal, no un consejo ni un tratamiento médico. El dispositivo puede retrasar los recordatorios y la sincronización puede interrumpirse, así que no dependas de la app para tu medicación y guarda una copia exportada del historial que te importe. Nada de esto limita tus derechos como consumidor.',
      },
      contact: {
        title: 'Contacto',
        body: 'Usa el enlace de soporte de la página de Yeartile en {{store}}.',
      },
    },
  },
  privacy: {
    title: 'Privacidad',
    summary:
      'Sin anuncios, sin analíticas y sin rastreo. Tus datos solo se usan para que la app funcione y nunca se venden.',
    sections: {
      device: {
        title: 'En tu dispositivo',
        body: 'Tus hábitos, registros, notas, recordatorios y ajustes se guardan en tu dispositivo y pueden formar parte de su copia de seguridad. Los recordatorios y los widgets se generan en el dispositivo. Si usas el bloqueo de la app, es el dispositivo quien comprueba tu cara, huella o código; Yeartile nunca los ve.',
      },
      sync: {
        title: 'Sincronización',
        body: 'La sincronización empieza cuando tienes Pro y tu {{account}} está disponible. Copia tus hábitos, registros, notas y horas de recordatorio en la base de datos de Yeartile, alojada en Google Firebase. La copia se cifra en tránsito y en reposo, pero no de extremo a extremo: ningún otro usuario puede leerla, aunque quienes gestionan Yeartile técnicamente sí. Puedes desactivarla en Ajustes.',
      },
      identity: {
        title: 'Cómo se encuentran tus dispositivos',
        body: 'No hay que crear ninguna cuenta. Tu dispositivo inicia sesión en Firebase de forma anónima y envía un token de tu {{account}}. Nuestro servidor lo comprueba y guarda solo un identificador irreversible, no tu nombre ni tu correo. Como cualquier servidor, Firebase recibe tu dirección IP cuando el dispositivo se conecta.',
      },
      purchases: {
        title: 'Compras',
        body: 'Los pagos los gestiona {{store}} y Yeartile nunca ve tus datos de pago. Con la sincronización activada, nuestro servidor verifica el comprobante de la tienda y guarda tu plan, su fecha de fin y un identificador anónimo de la compra.',
      },
      files: {
        title: 'Exportaciones y copias',
        body: 'Un archivo exportado contiene todo tu historial, notas incluidas, y no está cifrado. Solo va adonde tú lo envíes. Las copias automáticas las hace Yeartile por sí solo y se quedan en tu dispositivo.',
      },
      deletion: {
        title: 'Eliminar tus datos',
        body: 'Un hábito eliminado se puede recuperar durante 30 días. Después, su contenido se borra del dispositivo y de la nube, y solo queda una marca que indica a tus otros dispositivos que lo quiten. Una copia automática del dispositivo puede conservarlo hasta que otra más reciente la sustituya.\n\n«Eliminar datos de la nube», aquí abajo y en Ajustes > Sincronización, borra toda la copia sincronizada y tu identificador, tengas plan o no. Hasta que lo hagas, la copia se conserva. Al desinstalar la app se borra lo que hay en el dispositivo. Ninguna de las dos cosas cancela la suscripción.',
      },
      contact: {
        title: 'Contacto',
        body: 'Para preguntas o solicitudes sobre tus datos, usa el enlace de soporte de la página de Yeartile en {{store}}.',
      },
    },
  },
};
